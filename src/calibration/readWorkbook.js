import { formatNumber } from "@/src/lib/numbers";

const READ_OPTIONS = {
  type: "array",
  dense: true,
  // An ".xls" export can be text or HTML, in which the library would read "5,54" as 554.
  raw: true,
  cellDates: true,
  cellFormula: false,
  cellHTML: false,
  cellText: false,
};
/** A figure that the spreadsheet turned into a date or an error must not pass as a number. */
const NON_NUMERIC_CELL_TEXTS = { d: "#DATE", e: "#ERROR" };

/**
 * Returns `{ name, text }` per sheet, or null for a damaged or encrypted workbook. The text is
 * tab-separated, with row n on line n.
 */
export function readWorkbook(bytes) {
  // Required here, so that this large library is evaluated on first use instead of at launch.
  const { read } = require("@e965/xlsx");
  try {
    return formatSheets(read(bytes, READ_OPTIONS));
  } catch {
    return null;
  }
}

function formatSheets(workbook) {
  return workbook.SheetNames.map((name) => ({
    name,
    text: Array.from(workbook.Sheets[name]?.["!data"] ?? [], formatRow).join("\n"),
  }));
}

function formatRow(cells = []) {
  return cells.map(formatCell).join("\t");
}

/** Uses the stored value, because the displayed one depends on the cell's format. */
function formatCell({ t: type, v: value }) {
  if (type === "n") return formatNumber(value);
  return NON_NUMERIC_CELL_TEXTS[type] ?? String(value ?? "").replace(/[\s"]+/g, " ");
}
