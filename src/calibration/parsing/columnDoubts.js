import { findVolumeUnit, HEADING_PATTERNS, normalizeHeading } from "./headingWords";

export const DOUBT_REASONS = {
  unnamedTrim:
    "the headings do not say that these are trims. They could be heels, densities or centimetres between two rows.",
  trimUnit: "the trim may not be in metres. If it is not, give each column its trim in metres.",
  trimOrder:
    "the volume rises and falls from one trim to the next. Check each heading for a lost minus sign.",
  heelUnit: "these heel corrections have no unit. Corrections in cm or mm cannot be used.",
  titleTrim: "a title names a trim, so these may not be the even-keel volumes.",
};
export const CONFIRMATION_LABELS = {
  unnamedTrim: "They are trims in m",
  trimUnit: "They are trims in m",
  trimOrder: "The headings are right",
  heelUnit: "They correct the volume",
  titleTrim: "They are for even keel",
};

/** "Heel = 0" states the table's condition; it does not label a column. */
const ZERO_CONDITION_PATTERN = /(trim|heel|list)( angle)?[ :=]*0(?![.,]?0*[1-9])/g;
const TRIM_CONDITION_PATTERN = /trim[a-z ]{0,10}[ :=]*[-+]?(0[.,]0*)?[1-9]/;
const OTHER_TRIM_UNIT_PATTERN = /trim[^a-z\n]*(in )?(°|deg|ft\b|feet|[cm]m\b|centi)/;

/**
 * Adds a `doubt`, a key of DOUBT_REASONS, to each of the suggested `columns` whose role the user
 * must confirm. `notes` is the normalized text around the table.
 */
export function addDoubts(columns, notes) {
  const headings = columns.map(({ heading }) => normalizeHeading(heading));
  // The first heading often labels the whole row, as in "Sounding / trim".
  const titleText = `${headings[0]}\n${notes.replace(ZERO_CONDITION_PATTERN, "")}`;
  const namesTrim = /trim/.test(titleText) || /trim|keel|stern/.test(headings.join());
  const trimColumns = columns.filter(({ role }) => role === "trim");
  const hasNegativeTrim = trimColumns.some(({ value }) => value < 0);
  const areNumbersTrims = (namesTrim || hasNegativeTrim) && !/heel|\blist/.test(titleText);

  function findDoubt(role, heading) {
    if (role === "heel" && !findVolumeUnit(heading)) return "heelUnit";
    if (role === "volume" && trimColumns.length === 0 && TRIM_CONDITION_PATTERN.test(notes))
      return "titleTrim";
    if (role !== "trim") return undefined;
    if (OTHER_TRIM_UNIT_PATTERN.test(`${heading}\n${titleText}`)) return "trimUnit";
    return HEADING_PATTERNS.trim.test(heading) || areNumbersTrims ? undefined : "unnamedTrim";
  }

  return columns.map((column, index) => ({
    ...column,
    doubt: findDoubt(column.role, headings[index]),
  }));
}
