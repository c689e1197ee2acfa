import { CONFIRMATION_LABELS, DOUBT_REASONS } from "./columnDoubts";

const CAUSE_MESSAGES = {
  correction:
    "corrections to the reading (cm or mm) and trim corrections cannot be used. Bedplate needs a volume for each trim, and heel corrections in m³.",
  unsupportedUnit: "the unit is not metric. Bedplate reads mm, cm, m, litres and m³.",
};
const DUPLICATE_MESSAGES = {
  sounding: "each holds a sounding. Keep the one that you measure, and set the rest to Not used.",
  ullage: "each holds an ullage. Keep the one that you measure, and set the rest to Not used.",
  volume:
    "each holds an even-keel volume. If these are several tanks, keep one and set the rest to Not used.",
  trim: "they have the same trim. Check for a lost minus sign.",
  heel: "they have the same heel. Check for a lost minus sign.",
};

export function isLevelColumn({ role }) {
  return role === "sounding" || role === "ullage";
}

export function isVolumeColumn({ role }) {
  return role === "volume" || role === "trim";
}

/** Returns the column that the table is entered with: its sounding, or else its ullage. */
export function findLevelColumn(columns) {
  return findColumn(columns, "sounding") ?? findColumn(columns, "ullage");
}

export function findColumn(columns, role) {
  return columns.find((column) => column.role === role);
}

/** Splits columns that repeat across the page, such as level, volume, level, volume. */
export function splitBlocks(columns) {
  const keys = columns.map(getColumnKey);
  const blockSize = keys.indexOf(keys[0], 1);
  const isRepeating =
    blockSize >= 2 &&
    keys.length % blockSize === 0 &&
    keys.every((key, index) => key === keys[index % blockSize]);
  if (!isRepeating) return [columns];
  return Array.from({ length: keys.length / blockSize }, (_value, blockIndex) =>
    columns.slice(blockIndex * blockSize, (blockIndex + 1) * blockSize),
  );
}

/** Returns why the roles of the used `columns` do not make a table. */
export function findRoleErrors(columns) {
  const unknownColumns = columns.filter(({ role }) => role === null);
  if (unknownColumns.length > 0) return describeUnknownColumns(unknownColumns);

  const [block] = splitBlocks(columns);
  for (const column of block) {
    const duplicates = block.filter((other) => getColumnKey(other) === getColumnKey(column));
    if (duplicates.length > 1)
      return [buildColumnError(duplicates, DUPLICATE_MESSAGES[column.role])];
  }
  if (!findLevelColumn(block))
    return [{ message: "Choose the column with the sounding or ullage." }];
  if (!findColumn(block, "volume"))
    return [{ message: "Choose the column with the even-keel volume." }];
  const signErrors = findTrimSignErrors(block);
  return signErrors.length > 0 ? signErrors : findDoubtErrors(columns);
}

function findDoubtErrors(columns) {
  return Object.keys(DOUBT_REASONS).flatMap((doubt) => {
    const matches = columns.filter((column) => column.doubt === doubt);
    return matches.length > 0 ? [buildDoubtError(matches, doubt)] : [];
  });
}

function findTrimSignErrors(block) {
  const evenKeelPosition = block.indexOf(findColumn(block, "volume"));
  const neighbours = [block[evenKeelPosition - 1], block[evenKeelPosition + 1]];
  if (!neighbours.every((column) => column?.role === "trim")) return [];
  if (Math.sign(neighbours[0].value) !== Math.sign(neighbours[1].value)) return [];
  const reason = "both sides of even keel have the same sign. Check for a lost minus sign.";
  return [buildColumnError(neighbours, reason)];
}

/** Returns an error that the user can fix by leaving all of `columns` out. */
export function buildUnusableColumnError(columns, reason) {
  const roles = Object.fromEntries(columns.map(({ index }) => [index, { role: "unused" }]));
  const label = columns.length === 1 ? "Leave it out" : "Leave them out";
  return { ...buildColumnError(columns, reason), fixes: [{ label, roles }] };
}

/** Returns an error that the user can also fix by confirming the roles of `columns`. */
export function buildDoubtError(columns, doubt) {
  const { message, fixes } = buildUnusableColumnError(columns, DOUBT_REASONS[doubt]);
  const roles = Object.fromEntries(
    columns.map(({ index, role, value, isDirected }) => [index, { role, value, isDirected }]),
  );
  return { message, fixes: [{ label: CONFIRMATION_LABELS[doubt], roles }, ...fixes] };
}

export function buildCorrectionError(columns) {
  return buildUnusableColumnError(columns, CAUSE_MESSAGES.correction);
}

function buildColumnError(columns, reason) {
  const numbers = columns.map(({ index }) => index + 1).join(", ");
  return { message: `${columns.length === 1 ? "Column" : "Columns"} ${numbers}: ${reason}` };
}

function describeUnknownColumns(columns) {
  const causeErrors = Object.entries(CAUSE_MESSAGES).flatMap(([cause, reason]) => {
    const matches = columns.filter((column) => column.cause === cause);
    return matches.length > 0 ? [buildUnusableColumnError(matches, reason)] : [];
  });
  const headingErrors = columns
    .filter(({ cause }) => !cause)
    .map((column) => {
      const reason = column.heading
        ? `the heading "${column.heading}" is not clear.`
        : "it has no heading.";
      return { ...buildColumnError([column], reason), columnIndex: column.index };
    });
  return [...causeErrors, ...headingErrors];
}

function getColumnKey({ role, value }) {
  return `${role} ${value ?? ""}`;
}
