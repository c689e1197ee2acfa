import { screen } from "@testing-library/react-native";

import { parseCalibrationTable } from "@/src/calibration/parseCalibrationTable";
import { getStoredParts } from "@/src/calibration/resolveTable";

import {
  fillFields,
  longPressButton,
  openTab,
  pressButton,
  pressControl,
  pressOption,
  renderApp,
  restartApp,
  selectOption,
} from "../support/screenActions";
import { buildWideTableText, readTableText } from "../support/soundingTables";
import { openBunkerCalculator } from "../support/tankActions";
import { listSavedTanks, saveNewTank, startNewTank } from "../support/tankFormActions";
import { createTestTank, createTestVessel, createTestWorkspace } from "../support/testWorkspace";

const STERN_NEGATIVE_TABLE = getStoredParts(
  parseCalibrationTable(readTableText("trim_and_heel.csv"), { sternSign: -1 }),
);

async function openNewTank(textsByLabel) {
  const workspace = await createTestVessel();
  await renderApp(workspace);
  await startNewTank(textsByLabel);
  return workspace;
}

async function openSavedTank() {
  const workspace = await createTestVessel();
  await createTestTank(workspace, { capacityM3: 126, ...STERN_NEGATIVE_TABLE });
  await renderApp(workspace);
  await pressButton("Tanks");
  await longPressButton("No.1 FO Tank");
  await pressButton("Edit tank");
  return workspace;
}

async function pasteTable({ adapters }, text) {
  adapters.clipboard.setText(text);
  await pressButton("Paste table");
}

it("goes from a fresh install to saved tonnes that survive a restart", async () => {
  const workspace = await createTestWorkspace();
  await renderApp(workspace);
  await pressButton("Add your vessel");
  await fillFields({ "Vessel name": "MV Test" });
  await pressButton("Save vessel");
  await startNewTank({ Capacity: "170" });
  await pasteTable(workspace, "320\t157.20\n330\t163.60");
  await saveNewTank();
  await openBunkerCalculator("No.1 FO Tank");
  await fillFields({ Sounding: "327", Temperature: "34", "Density at 15 °C": "0.9903" });
  await pressButton("Save to vessel");

  await restartApp(workspace);
  await openTab("Tools");
  await pressOption("Saved 1");
  await pressButton("157.85 t");

  expect(screen.getByText("161.680 m³")).toBeOnTheScreen();
  expect(screen.getByText("0.9870")).toBeOnTheScreen();
});

it("saves a sludge tank without a table under section 3.1, with its opening quantity", async () => {
  const workspace = await openNewTank({ "Opening quantity": "2" });

  await selectOption("Content", "Sludge");
  await pressControl("checkbox", "No sounding table");
  await pressButton("Save tank");

  expect(await listSavedTanks(workspace)).toMatchObject([
    { ioppSection: "3.1", balanceM3: 2, calibration: [] },
  ]);
});

it("saves typed rows only after the problem line is edited", async () => {
  const workspace = await openNewTank({ Rows: "0 0\n100 2O\n200 40" });
  await pressButton("Save tank");

  await pressButton("Edit line 2");
  await fillFields({ "Line 2": "100 20" });
  await pressButton("Use this line");
  await pressButton("Save tank");

  expect(await listSavedTanks(workspace)).toMatchObject([{ calibrationRowCount: 3 }]);
});

it("saves trim columns only after their sign is chosen", async () => {
  const workspace = await openNewTank({ Capacity: "126" });
  await pasteTable(workspace, readTableText("trim_and_heel.csv"));
  await pressButton("Save tank");

  await pressOption("Stern is −");
  await pressButton("Save tank");

  expect(await listSavedTanks(workspace)).toMatchObject([
    { ...STERN_NEGATIVE_TABLE, referenceHeightCm: 320 },
  ]);
});

it("removes a suggested reference height with its table", async () => {
  const workspace = await openNewTank();
  await pasteTable(workspace, readTableText("trim_and_heel.csv"));

  await pasteTable(workspace, "0 0\n200 40");

  expect(screen.getByLabelText("Reference height")).toHaveDisplayValue("");
});

it.each([
  ["keeps a chosen unit when a row is typed", "0 0\n1000 20\n2000 40"],
  ["resets a chosen unit when another table overwrites the rows", "cm m3\n0 1\n200 40"],
])("%s", async (_title, rowsText) => {
  await openNewTank({ Rows: "0 0\n1000 20" });
  await pressOption("mm");

  await fillFields({ Rows: rowsText });

  expect(screen.getByText(/0 to 200 cm/)).toBeOnTheScreen();
});

it("saves rows far above the capacity only after their units are chosen", async () => {
  const workspace = await openNewTank({ Capacity: "0.8", Rows: "0 0\n1200 800" });
  await pressButton("Save tank");
  expect(screen.getByText(/^The sounding table is not ready/)).toBeOnTheScreen();

  await pressOption("Litres");
  await pressOption("mm");
  await pressButton("Save tank");

  const [{ calibration }] = await listSavedTanks(workspace);
  expect(calibration.at(-1)).toEqual({ levelCm: 120, volumeM3: 0.8 });
});

it("questions a last volume far from the capacity", async () => {
  const workspace = await openNewTank({ Rows: "0 0\n200 400" });

  await pressButton("Save tank");

  expect(screen.getByText(/ends at 400 m³, but the capacity is 40 m³/)).toBeOnTheScreen();
  expect(await listSavedTanks(workspace)).toEqual([]);
  await pressButton("Save anyway");
  expect(screen.getByRole("button", { name: "No.1 FO Tank" })).toBeOnTheScreen();
});

it("edits a row of a long paste without a text input for the table", async () => {
  const workspace = await openNewTank({ Capacity: "556" });
  await pasteTable(workspace, buildWideTableText(2200));
  expect(screen.queryByLabelText("Rows")).toBeNull();

  await pressButton("Edit a row");
  await fillFields({ "Sounding of the row, in cm": "1500" });
  await pressButton("Find row");

  expect(screen.getByLabelText("Line 1502")).toHaveDisplayValue(/^1500\s700\s383.000/);
});

it("keeps the saved table when another field changes", async () => {
  const workspace = await openSavedTank();

  await fillFields({ "Tank name": "Renamed" });
  await pressButton("Save tank");

  expect(await listSavedTanks(workspace)).toMatchObject([
    { name: "Renamed", ...STERN_NEGATIVE_TABLE },
  ]);
});

it("keeps the trim and heel columns when a saved row is edited", async () => {
  const workspace = await openSavedTank();
  await pressButton("Edit rows");

  await fillFields({ Rows: screen.getByLabelText("Rows").props.value.replace("\n290", "\n291") });
  await pressButton("Save tank");

  const [{ calibration, trimTable, heelTable }] = await listSavedTanks(workspace);
  expect(calibration.at(-1).levelCm).toBe(291);
  expect(trimTable).toEqual(STERN_NEGATIVE_TABLE.trimTable);
  expect(heelTable).toEqual(STERN_NEGATIVE_TABLE.heelTable);
});

it("keeps typed rows when Clear is not confirmed", async () => {
  await openNewTank({ Rows: "0 0\n200 40" });

  await pressButton("Clear");
  await pressButton("Keep editing");

  expect(screen.getByLabelText("Rows")).toHaveDisplayValue(/200 40/);
});

it("asks before it discards pasted rows", async () => {
  const workspace = await openSavedTank();
  await pressButton("Replace table");
  await pasteTable(workspace, "0 0\n200 126");

  await pressButton("Back");

  expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
});
