import { act, fireEvent, screen } from "@testing-library/react-native";

import {
  fillFields,
  flushUpdates,
  openTab,
  pressButton,
  pressOption,
  renderApp,
  restartApp,
  selectOption,
} from "../support/screenActions";
import { openBunkerCalculator } from "../support/tankActions";
import { createTestTank, createTestVessel, createTestWorkspace } from "../support/testWorkspace";

const SURVEY_TANK = {
  capacityM3: 200,
  calibration: [
    { levelCm: 320, volumeM3: 157.2 },
    { levelCm: 330, volumeM3: 163.6 },
  ],
};

/** The figures of a published bunker survey, which gives 157.85 t. */
async function enterPublishedSurvey() {
  const workspace = await createTestVessel();
  const tank = await createTestTank(workspace, SURVEY_TANK);
  await renderApp(workspace);
  await openBunkerCalculator(tank.name);
  await fillFields({ Sounding: "327", Temperature: "34", "Density at 15 °C": "0.9903" });
  return { ...workspace, tank };
}

async function reopenSavedSurvey(workspace) {
  await restartApp(workspace);
  await openTab("Tools");
  await pressOption("Saved 1");
  await pressButton("157.85 t");
}

it("reproduces a published survey", async () => {
  await enterPublishedSurvey();

  expect(screen.getByText("161.680 m³")).toBeOnTheScreen();
  expect(screen.getByText("0.9870")).toBeOnTheScreen();
  expect(screen.getByText("157.85 t")).toBeOnTheScreen();
});

it("lists the mass in vacuum in the working", async () => {
  await enterPublishedSurvey();

  await pressButton("Show working");

  expect(screen.getByText("= 158.03 t")).toBeOnTheScreen();
});

it("clears the result when an input becomes invalid", async () => {
  await enterPublishedSurvey();

  await fillFields({ Temperature: "34x" });

  expect(screen.getByText("– t")).toBeOnTheScreen();
});

it("converts a density typed in kg/m³ with one tap", async () => {
  await enterPublishedSurvey();
  await fillFields({ "Density at 15 °C": "991.2" });

  await pressButton(/Use 0.9912/);

  expect(screen.getByLabelText("Density at 15 °C")).toHaveDisplayValue("0.9912");
});

it("negates the temperature with the sign key", async () => {
  await enterPublishedSurvey();

  await pressButton("Change sign of Temperature");

  expect(screen.getByLabelText("Temperature")).toHaveDisplayValue("-34");
});

it("saves once on a double tap", async () => {
  const { services, vesselId } = await enterPublishedSurvey();
  const saveButton = screen.getByRole("button", { name: "Save to vessel" });

  await act(async () => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });
  await flushUpdates();

  expect(await services.calculations.countCalculations(vesselId)).toBe(1);
});

it("refills a saved calculation after a restart", async () => {
  const workspace = await enterPublishedSurvey();
  await pressButton("Save to vessel");

  await reopenSavedSurvey(workspace);

  expect(screen.getByLabelText("Sounding")).toHaveDisplayValue("327");
});

it("adds a second calculation with Save as new", async () => {
  const { services, vesselId } = await enterPublishedSurvey();
  await pressButton("Save to vessel");

  await fillFields({ Sounding: "325" });
  await pressButton("Save as new");

  expect(await services.calculations.countCalculations(vesselId)).toBe(2);
});

it("keeps the saved result when the tank's table changes", async () => {
  const workspace = await enterPublishedSurvey();
  await pressButton("Save to vessel");
  const calibration = [
    { levelCm: 0, volumeM3: 0 },
    { levelCm: 400, volumeM3: 100 },
  ];
  await workspace.services.tanks.updateTank(workspace.tank.id, { ...workspace.tank, calibration });

  await reopenSavedSurvey(workspace);

  expect(screen.getByText("Saved as 157.85 t.")).toBeOnTheScreen();
});

it("selects Table 54D for a lube oil tank", async () => {
  const workspace = await createTestVessel();
  await createTestTank(workspace, { name: "Sump", content: "LO" });
  await renderApp(workspace);

  await openBunkerCalculator("Sump");

  expect(screen.getByText("Table 54D, lube oils (1980)")).toBeOnTheScreen();
});

it("keeps Ullage selected when a tank that defaults to sounding is selected", async () => {
  const workspace = await createTestVessel();
  const tank = await createTestTank(workspace);
  await renderApp(workspace);
  await openBunkerCalculator();
  await pressOption("Ullage");

  await selectOption("Tank", tank.name);

  expect(screen.getByRole("radio", { name: "Ullage" })).toBeChecked();
});

it("keeps the selected edition when another fuel tank is selected", async () => {
  const workspace = await createTestVessel();
  await createTestTank(workspace, { name: "Port" });
  await createTestTank(workspace, { name: "Starboard" });
  await renderApp(workspace);
  await openBunkerCalculator("Port");
  await selectOption("Volume correction", "Table 54B, fuels (2004)");

  await selectOption("Tank", "Starboard");

  expect(screen.getByText("Table 54B, fuels (2004)")).toBeOnTheScreen();
});

it("keeps the figures while the first vessel is added", async () => {
  await renderApp(await createTestWorkspace());
  await pressButton("Look around first");
  await openBunkerCalculator();
  await fillFields({
    "Observed volume": "161.68",
    Temperature: "34",
    "Density at 15 °C": "0.9903",
  });

  await pressButton("Save to vessel");
  await pressButton("Add your vessel");
  await fillFields({ "Vessel name": "MV First" });
  await pressButton("Save vessel");

  expect(screen.getByText("157.85 t")).toBeOnTheScreen();
});
