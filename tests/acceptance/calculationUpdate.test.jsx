import { screen } from "@testing-library/react-native";

import {
  fillFields,
  longPressButton,
  pressButton,
  pressOption,
  renderApp,
  selectOption,
} from "../support/screenActions";
import { openBunkerCalculator } from "../support/tankActions";
import { createTestVessel } from "../support/testWorkspace";

it("updates an edited calculation without adding a duplicate", async () => {
  await renderApp(await createTestVessel());
  await openBunkerCalculator();
  await selectOption("Volume correction", "Manual VCF");
  await fillFields({ "Observed volume": "100", VCF: "0.97", "Density at 15 °C": "0.95" });
  await pressButton("Save to vessel");
  await pressButton("Back");
  await pressOption("Saved 1");

  await longPressButton("92.04 t");
  await pressButton("Edit");
  await fillFields({ "Observed volume": "200" });
  await pressButton("Update");
  await pressButton("Back");

  expect(screen.getAllByText("Bunker quantity")).toHaveLength(1);
  expect(screen.getByRole("button", { name: "184.09 t" })).toBeOnTheScreen();
});
