import { getHeadingCells } from "./headingRecords";
import { normalizeHeading } from "./headingWords";
import { WHITESPACE } from "./splitRecords";
import { shortenLine } from "./textLines";

const PAGINATION_PATTERN = /\b(page|sheet)\W*\d+( ?(of|\/) ?\d+)?|\bcont(inued|'?d)?\b/g;
const SEPARATOR_PATTERN = /[-\s=_*+.,;:|()]/g;
const TANK_HEADING_PATTERN = /^(tank|compartment|name)( name| id| no\.?)?$/;

/**
 * The rows of two tanks can pass every check as one table, so only a second title reveals them.
 * Returns an error for the first such title that is not among the user's `acceptedTitles`.
 */
export function findSecondTitleErrors(grid, blocks, acceptedTitles = []) {
  const title = [
    ...listTitlesBetweenRows(grid),
    ...listTitlesAboveBlocks(grid, blocks),
    ...listTitlesInTankColumn(grid, blocks),
  ].find(({ key }) => key !== "" && !acceptedTitles.includes(key));
  if (!title) return [];
  return [
    {
      message: `Line ${title.lineNumber}: "${shortenLine(title.text)}" may name a second tank. Give each tank its own paste, file or sheet.`,
      fixes: [{ label: "It is the same tank", acceptedTitles: [...acceptedTitles, title.key] }],
    },
  ];
}

/** A page header repeats a line from above the first row, apart from its page number. */
function listTitlesBetweenRows({ rows, headingRecords, skippedLines }) {
  const titles = [...headingRecords, ...skippedLines].map((record) => buildTitle(record));
  const headerKeys = new Set(
    titles.filter(({ lineNumber }) => lineNumber < rows[0].lineNumber).map(({ key }) => key),
  );
  return titles.filter(
    ({ lineNumber, key }) => lineNumber < rows.at(-1).lineNumber && !headerKeys.has(key),
  );
}

function listTitlesAboveBlocks({ rows, headingRecords, skippedLines, delimiter }, blocks) {
  // The words of a title that is split at spaces do not line up with the columns.
  const titleRecords = delimiter === WHITESPACE ? [] : skippedLines;
  return [...titleRecords, ...headingRecords]
    .filter(({ lineNumber }) => lineNumber < rows[0].lineNumber)
    .flatMap((record) =>
      selectDifferingTitles(
        blocks.map((block) => buildTitle(record, block[0].index, block.at(-1).index + 1)),
      ),
    );
}

function listTitlesInTankColumn({ rows, headingRecords }, blocks) {
  const index = rows[0].cells.findIndex((_cell, columnIndex) =>
    TANK_HEADING_PATTERN.test(
      normalizeHeading(getHeadingCells(headingRecords, columnIndex).join(" ")),
    ),
  );
  if (index === -1 || blocks.flat().some((column) => column.index === index)) return [];
  return selectDifferingTitles(rows.map((record) => buildTitle(record, index, index + 1)));
}

function selectDifferingTitles(titles) {
  const firstTitle = titles.find(({ key }) => key !== "");
  return titles.filter(({ key }) => key !== firstTitle?.key);
}

function buildTitle({ lineNumber, cells }, startIndex, endIndex) {
  const text = cells.slice(startIndex, endIndex).join(" ");
  const key = normalizeHeading(text).replace(PAGINATION_PATTERN, "").replace(SEPARATOR_PATTERN, "");
  return { lineNumber, text, key };
}
