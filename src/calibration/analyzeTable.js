import { resolveGroupSeparators } from "./parsing/cellNumbers";
import { findLevelColumn, findRoleErrors, splitBlocks } from "./parsing/columnBlocks";
import { addDoubts } from "./parsing/columnDoubts";
import { assignUnits } from "./parsing/columnUnits";
import { normalizeHeading } from "./parsing/headingWords";
import { readGrid } from "./parsing/readGrid";
import { readRows } from "./parsing/readRows";
import { findTableErrors } from "./parsing/rowChecks";
import { suggestColumns } from "./parsing/suggestColumns";
import { findSecondTitleErrors } from "./parsing/titleChecks";
import { findUnconfirmedUnits } from "./parsing/unitChecks";
import { describeRowCountError } from "./tableRules";

const MAX_NOTES_LENGTH = 20_000;
const EMPTY_ANALYSIS = {
  columns: [],
  block: [],
  rows: [],
  skippedLines: [],
  doubtfulUnits: [],
  assumedUnits: [],
};

/**
 * Reads and checks every cell of `text`; resolveTable turns the result into a sounding table.
 * `choices` overrides the suggestions: `{ roles, levelUnit, volumeUnit, hasThousands,
 * acceptedTitles }`, where `roles` maps a column index to `{ role, value? }`.
 *
 * Each of `errors` has a `message`, and what the user needs to resolve it: `lineNumber` and `text`
 * with an optional `replacement`, or a `columnIndex` to map, or `fixes`: a `label` with new choices.
 */
export function analyzeTable(text, choices = {}) {
  const grid = readGrid(text);
  if (grid.error) return { ...EMPTY_ANALYSIS, errors: [grid.error] };

  const { skippedLines } = grid;
  const skippedText = skippedLines.map(({ cells }) => cells.join(" ")).join("\n");
  const notes = normalizeHeading(skippedText.slice(0, MAX_NOTES_LENGTH));
  const layout = mapColumns(grid, { notes, choices });
  const table = {
    ...EMPTY_ANALYSIS,
    skippedLines,
    ...layout,
    ...readCells(grid, layout.columns, choices),
  };
  return { ...table, ...findUnconfirmedUnits(table, { notes, choices }) };
}

function readCells(grid, columns, { hasThousands, acceptedTitles }) {
  const usedColumns = columns.filter(({ role }) => role !== "unused");
  const roleErrors = findRoleErrors(usedColumns);
  if (roleErrors.length > 0) return { errors: roleErrors };

  const { groupSeparators, ambiguousCell } = resolveGroupSeparators(
    grid,
    usedColumns,
    hasThousands,
  );
  if (ambiguousCell && hasThousands === undefined) {
    const message = `${ambiguousCell.text} on line ${ambiguousCell.lineNumber} could have decimals or a thousands separator. Choose what it means.`;
    return { ambiguousCell, errors: [{ message }] };
  }
  return {
    ambiguousCell,
    ...readSortedRows(grid, usedColumns, { groupSeparators, acceptedTitles }),
  };
}

function mapColumns(grid, { notes, choices }) {
  const columns = addDoubts(suggestColumns(grid, notes), notes).map((column) => {
    const { index, heading, sampleCells } = column;
    const chosenRole = choices.roles?.[index];
    return chosenRole ? { index, heading, sampleCells, ...chosenRole, isChosen: true } : column;
  });
  return assignUnits(columns, choices);
}

function readSortedRows(grid, usedColumns, { groupSeparators, acceptedTitles }) {
  const blocks = splitBlocks(usedColumns);
  const [block] = blocks;
  const isByUllage = findLevelColumn(block).role === "ullage";
  const { rows: sourceRows, errors: cellErrors } = readRows(grid, blocks, groupSeparators);
  const direction = isByUllage ? -1 : 1;
  const rows = [...sourceRows].sort(
    (first, second) => direction * (first.readingCm - second.readingCm),
  );

  const rowCountMessage = describeRowCountError(rows.length);
  if (rowCountMessage) {
    return {
      isByUllage,
      errors: cellErrors.length > 0 ? cellErrors : [{ message: rowCountMessage }],
    };
  }
  const errors = [...cellErrors, ...findTableErrors({ sourceRows, sortedRows: rows, blocks })];
  errors.sort((first, second) => (first.lineNumber ?? 0) - (second.lineNumber ?? 0));
  if (errors.length === 0) errors.push(...findSecondTitleErrors(grid, blocks, acceptedTitles));
  return { block, rows, isByUllage, errors };
}
