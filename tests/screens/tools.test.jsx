import { screen } from "@testing-library/react-native";

import { buildExampleRecord } from "../support/calculatorExamples";
import {
  fillFields,
  openTab,
  pressButton,
  pressOption,
  renderApp,
  restartApp,
} from "../support/screenActions";
import { createTestVessel, failStatements, makeVesselReadOnly } from "../support/testWorkspace";

async function openCalculator(workspace, title) {
  await renderApp(workspace);
  await openTab("Tools");
  await pressButton("Search");
  await fillFields({ "Search calculators": title });
  await pressButton(title);
}

it("lists a calculator as recently used after a restart", async () => {
  const workspace = await createTestVessel();
  await openCalculator(workspace, "Pipe flow");

  await restartApp(workspace);
  await openTab("Tools");

  expect(screen.getByRole("button", { name: "Pipe flow" })).toBeOnTheScreen();
});

it("opens a calculator from its category", async () => {
  await renderApp(await createTestVessel());
  await openTab("Tools");

  await pressButton("Thermal");
  await pressButton("Heat duty");

  expect(screen.getByLabelText("Specific heat")).toBeOnTheScreen();
});

it("keeps the figures unsaved when the write fails", async () => {
  const workspace = await createTestVessel();
  await openCalculator(workspace, "Length units");
  await fillFields({ Value: "12" });
  failStatements(workspace, /INSERT INTO "?calculations/);

  await pressButton("Save to vessel");

  expect(screen.getByLabelText("Value")).toHaveDisplayValue("12");
  expect(screen.getByRole("button", { name: "Save to vessel" })).toBeEnabled();
});

it("shows one value in every unit of its quantity", async () => {
  await openCalculator(await createTestVessel(), "Temperature units");

  await fillFields({ Value: "-40" });

  expect(screen.getByText("233.15 K")).toBeOnTheScreen();
});

it("labels the sketch with the entered dimensions", async () => {
  await openCalculator(await createTestVessel(), "Spherical tank");

  await fillFields({ "Diameter D": "3", "Liquid level h": "2,4" });

  expect(screen.getByLabelText("Sketch: D 3 m, h 2.4 m")).toBeOnTheScreen();
});

it("shows the error of a level above the diameter", async () => {
  await openCalculator(await createTestVessel(), "Spherical tank");

  await fillFields({ "Diameter D": "3", "Liquid level h": "3.2" });

  expect(
    screen.getByText("The level cannot be above the top of the tank (3 m)."),
  ).toBeOnTheScreen();
});

it("explains a refused save on a read-only vessel", async () => {
  const workspace = await createTestVessel();
  await makeVesselReadOnly(workspace);
  await openCalculator(workspace, "Length units");
  await fillFields({ Value: "1" });

  await pressButton("Save to vessel");

  expect(screen.getByText("This vessel is read-only")).toBeOnTheScreen();
});

it("updates a saved calculation after a choice swaps its fields", async () => {
  const workspace = await createTestVessel();
  await workspace.services.calculations.createCalculation(
    workspace.vesselId,
    buildExampleRecord("sfoc", "Trial"),
  );
  await renderApp(workspace);
  await openTab("Tools");
  await pressOption("Saved 1");
  await pressButton("174.0 g/kWh");

  await pressOption("Metric hp");
  await fillFields({ "Mean power": "7800" });
  await pressButton("Update");
  await pressButton("Back");

  expect(screen.getByRole("button", { name: "236.6 g/kWh" })).toBeOnTheScreen();
});
