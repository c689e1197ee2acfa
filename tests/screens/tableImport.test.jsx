import { screen } from "@testing-library/react-native";

import { fillFields, pressButton, pressOption, renderApp } from "../support/screenActions";
import { buildWorkbook, FIXTURE_CALIBRATION, readTableFile } from "../support/soundingTables";
import { listSavedTanks } from "../support/tankFormActions";
import { createTestTank, createTestVessel } from "../support/testWorkspace";

async function openImport(selection, tankOverrides) {
  const workspace = await createTestVessel();
  if (tankOverrides) await createTestTank(workspace, tankOverrides);
  workspace.adapters.pickers.setNextSelection(selection);
  await renderApp(workspace);
  await pressButton("Add your tanks");
  await pressButton("Add tanks");
  await pressButton("Import sounding tables");
  await pressButton("Choose files");
  return workspace;
}

async function importAsHfo() {
  await pressButton(/^Content of/);
  await pressOption("HFO");
  await pressButton("Import 1 table");
}

async function mapTrimColumn(columnNumber, trimText) {
  await pressButton(`Set column ${columnNumber}`);
  await pressOption("Trim");
  await fillFields({ "Trim in m": trimText });
  await pressButton("Use this column");
}

it("imports a workbook of 25 tanks without units in 7 taps from the dashboard, plus each content", async () => {
  const rows = [
    ["Sounding", -1, 0, 1],
    [0, 3, 2, 1],
    [200, 41, 40, 39],
  ];
  const names = Array.from({ length: 25 }, (_value, index) => `Tank ${index + 1}`);
  const content = buildWorkbook(Object.fromEntries(names.map((name) => [name, rows])));
  const workspace = await openImport([{ name: "ship.xlsx", content }]);

  for (const name of names) {
    await pressButton(`Content of ${name}: Choose`);
    await pressOption("HFO");
  }
  await pressOption("Stern is +");
  await pressButton(/Use cm and m³/);
  await pressButton("Import 25 tables");

  expect(await listSavedTanks(workspace)).toMatchObject(
    names.map((name) => ({ name, capacityM3: 40 })),
  );
});

it("imports a table by ullage after the user confirms its role, units and height", async () => {
  const workspace = await openImport([readTableFile("ullage_mm_no_header.csv")]);

  await pressButton("Read it as an ullage");
  await pressOption("mm");
  await pressOption("m³");
  await fillFields({ "Reference height, cm": "320" });
  await importAsHfo();

  expect(await listSavedTanks(workspace)).toMatchObject([
    { mode: "ullage", referenceHeightCm: 320, calibration: FIXTURE_CALIBRATION },
  ]);
});

it("gives FULL rows the last volume when the user accepts it", async () => {
  const workspace = await openImport([readTableFile("full_cells.csv")]);

  await pressButton("Use 125.94 m³ for 2 rows");
  await pressButton(/Use cm and m³/);
  await importAsHfo();

  const [{ calibration }] = await listSavedTanks(workspace);
  expect(calibration.at(-1)).toEqual({ levelCm: 310, volumeM3: 125.94 });
});

it("imports trim columns that the user maps", async () => {
  const workspace = await openImport([readTableFile("missing_minus_signs.csv")]);

  await mapTrimColumn(2, "-1");
  await mapTrimColumn(3, "-0.5");
  await pressOption("Stern is +");
  await pressButton(/Use cm and m³/);
  await importAsHfo();

  const [{ trimTable }] = await listSavedTanks(workspace);
  expect(trimTable.trimsM).toEqual([-1, -0.5, 0, 0.5, 1, 2]);
});

it("replaces the table of the tank with the file's name, after a confirmation", async () => {
  const file = { ...readTableFile("spreadsheet_paste.tsv"), name: "no1_fo_tank.tsv" };
  const workspace = await openImport([file], { capacityM3: 126 });

  await pressButton("Import 1 table");
  expect(screen.getByText("The table of No.1 FO Tank will be replaced.")).toBeOnTheScreen();
  await pressButton("Import");

  expect(await listSavedTanks(workspace)).toMatchObject([
    { name: "No.1 FO Tank", calibration: FIXTURE_CALIBRATION },
  ]);
});

it("refuses two tables for one tank", async () => {
  const file = { ...readTableFile("spreadsheet_paste.tsv"), name: "No.1 FO Tank.tsv" };
  await openImport([file, file], { capacityM3: 126 });

  await pressButton("Import 2 tables");

  expect(screen.getByText(/^Two tables are for No.1 FO Tank/)).toBeOnTheScreen();
});
