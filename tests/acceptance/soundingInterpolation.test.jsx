import { screen } from "@testing-library/react-native";

import { fillFields, renderApp } from "../support/screenActions";
import { openBunkerCalculator } from "../support/tankActions";
import { saveNewTank, startNewTank } from "../support/tankFormActions";
import { createTestVessel } from "../support/testWorkspace";

it("gives 10.000 m³ at 50 cm between the rows (0 cm, 0 m³) and (200 cm, 40 m³)", async () => {
  await renderApp(await createTestVessel());
  await startNewTank({ Rows: "0 0\n200 40" });
  await saveNewTank();
  await openBunkerCalculator("No.1 FO Tank");

  await fillFields({ Sounding: "50" });

  expect(screen.getByText("10.000 m³")).toBeOnTheScreen();
});
