import { screen } from "@testing-library/react-native";

import { createTestMachine } from "../support/logbookRecords";
import { fillFields, longPressButton, pressButton, renderApp } from "../support/screenActions";
import { createTestVessel } from "../support/testWorkspace";

it("saves another field of a record whose stored figure has three decimals", async () => {
  const workspace = await createTestVessel();
  await createTestMachine(workspace, { powerKw: 1.125 });
  await renderApp(workspace);
  await pressButton("Machinery");
  await longPressButton(/^No.2 Generator/);
  await pressButton("Edit machine");

  await fillFields({ Name: "Dosing Pump" });
  await pressButton("Save machine");

  expect(screen.getByText("Dosing Pump")).toBeOnTheScreen();
});
