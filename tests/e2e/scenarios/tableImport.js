import { readTableText } from "../../support/soundingTables";
import { pasteTable } from "../clipboardActions";
import { fillFields, pressButton, pressOption, selectOption } from "../pageActions";

export const SCENARIOS = [
  {
    name: "tank form",
    async visitScreens(page, captureScreen) {
      await openTankAction(page, "Add a tank");
      await fillFields(page, { "Tank name": "Sludge Tank Aft", Capacity: "126" });
      await selectOption(page, "Content", "Sludge");
      await captureScreen("tank-form");
      await fillFields(page, { Rows: "0 2400\n2900 125940" });
      await captureScreen("tank-form-units", getText(page, "Volume unit"));
      await fillFields(page, { Rows: "0 2.40\n100 37.40\n200 8.04\n290 125.94" });
      await captureScreen("tank-form-row-error", getText(page, "Edit line 3"));
      await pasteTable(page, "cm,m3,Heel 1 P,Heel 1 S\n0,2.4,-3,3\n290,125.94,-3,3");
      await pressButton(page, "Discard");
      await captureScreen("tank-form-doubtful-columns", getText(page, "They correct the volume"));
      await pressButton(page, "They correct the volume");
      await page.getByText(/2\sheels/).waitFor();
      await pasteTable(page, readTableText("trim_and_heel.csv"));
      await captureScreen("tank-form-preview", getText(page, "Level unit"));
      await pressOption(page, "Stern is +");
      await pressButton(page, "Save tank");
      await page.getByRole("button", { name: /^No.1 FO Tank P/ }).click({ delay: 900 });
      await pressButton(page, "Edit tank");
      await captureScreen("tank-form-saved-table", getText(page, "Edit rows"));
    },
  },
  {
    name: "table import",
    async visitScreens(page, captureScreen) {
      await openTankAction(page, "Import sounding tables");
      await captureScreen("import-empty");
      await chooseFiles(page, ["workbook.xlsx", "full_cells.csv", "missing_minus_signs.csv"]);
      await pressButton(page, "Content of full_cells");
      await pressOption(page, "VLSFO");
      await captureScreen("import-list", getText(page, "Stern is +"));
      await pressOption(page, "Stern is +");
      await pressButton(page, "Use cm and m³");
      await pressButton(page, "MGO Storage");
      await captureScreen("import-preview", getText(page, "Reference height, cm"));
      await pressButton(page, "full_cells");
      await captureScreen("import-row-errors", getText(page, "Drop line 32"));
      await pressButton(page, "missing_minus_signs");
      await captureScreen("import-column-errors", getText(page, "Set column 2"));
      await pressButton(page, "Set column 2");
      await captureScreen("import-column-role");
      await pressButton(page, "Close");
      await pressButton(page, "Leave this table out");
      for (const name of ["full_cells", "MGO Storage"]) {
        await pressButton(page, name);
        await pressButton(page, "Leave this table out");
      }
      await pressButton(page, "Import 2 tables");
      await captureScreen("import-confirmation");
    },
  },
];

async function openTankAction(page, actionLabel) {
  await pressButton(page, "Tanks");
  await pressButton(page, "Add tanks");
  await pressButton(page, actionLabel);
}

async function chooseFiles(page, fileNames) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    pressButton(page, "Choose files"),
  ]);
  await fileChooser.setFiles(fileNames.map((name) => `tests/fixtures/soundingTables/${name}`));
}

function getText(page, text) {
  return page.getByText(text, { exact: true }).last();
}
