import { screen } from "@testing-library/react-native";

import { fillFields, pressOption, renderApp, selectOption } from "../support/screenActions";
import { openBunkerCalculator } from "../support/tankActions";
import { createTestVessel } from "../support/testWorkspace";

it("gives 97.00 m³ and 92.04 t for 100 m³ at VCF 0.9700 and density 0.9500", async () => {
  await renderApp(await createTestVessel());
  await openBunkerCalculator();

  await pressOption("Volume");
  await selectOption("Volume correction", "Manual VCF");
  await fillFields({ "Observed volume": "100", VCF: "0.9700", "Density at 15 °C": "0.9500" });

  expect(screen.getByText("97.00 m³")).toBeOnTheScreen();
  expect(screen.getByText("92.04 t")).toBeOnTheScreen();
});
