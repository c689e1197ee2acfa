import { screen } from "@testing-library/react-native";

import { fillFields, pressOption, renderApp } from "../support/screenActions";
import { openBunkerCalculator } from "../support/tankActions";
import { saveNewTank, startNewTank } from "../support/tankFormActions";
import { createTestVessel } from "../support/testWorkspace";

async function enterUllage(ullageText) {
  await renderApp(await createTestVessel());
  await startNewTank({ "Reference height": "200", Rows: "0 0\n200 40" });
  await pressOption("Ullage");
  await saveNewTank();
  await openBunkerCalculator("No.1 FO Tank");
  await fillFields({ Ullage: ullageText });
}

it("gives 10.000 m³ at an ullage of 150 cm under a reference height of 200 cm", async () => {
  await enterUllage("150");

  expect(screen.getByText("10.000 m³")).toBeOnTheScreen();
});

it("shows an out-of-range error at an ullage of 250 cm", async () => {
  await enterUllage("250");

  expect(
    screen.getByText("250 cm is outside this tank's table (ullage 0 to 200 cm)."),
  ).toBeOnTheScreen();
});
