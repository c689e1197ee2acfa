import { formatQuantity, roundToDecimals } from "@/src/lib/numbers";

import { convertUllageToLevelCm } from "./tankVolume";

const NO_TABLE = { calibration: [], trimTable: null, heelTable: null };
const SIGN_NAMES = { trim: "sternSign", heel: "starboardSign" };
const REFERENCE_HEIGHT_TOLERANCE_CM = 0.5;

/**
 * Adds a sounding table's three parts to an `analysis` from analyzeTable; they are empty while
 * there are `errors`. `answers` is `{ referenceHeightCm, sternSign, starboardSign,
 * acceptsAssumedUnits }`, where a sign is 1 or -1 as the text prints that direction.
 *
 * `questions` names the choices and answers that are still open. Until it is empty the table rests
 * on assumptions (cm, m³, positive by the stern and to starboard) and must not be saved.
 */
export function resolveTable(analysis, answers) {
  const signNames = listSignNames(analysis.columns);
  const heightError = analysis.isByUllage && findHeightError(analysis.rows, answers);
  const errors = heightError ? [heightError, ...analysis.errors] : analysis.errors;
  const { doubtfulUnits, assumedUnits } = analysis;
  const unitQuestions = answers.acceptsAssumedUnits
    ? doubtfulUnits
    : [...doubtfulUnits, ...assumedUnits];
  return {
    ...analysis,
    ...(errors.length > 0 ? NO_TABLE : buildTable(analysis, answers)),
    referenceHeightCm: findReferenceHeightCm(analysis),
    errors,
    signNames,
    unitQuestions,
    questions: [...unitQuestions, ...signNames.filter((name) => !answers[name])],
  };
}

/** Returns sounding plus ullage when the table has both and every row agrees, and else null. */
export function findReferenceHeightCm({ block, rows, isByUllage }) {
  const position = block.findIndex(({ role }) => role === "ullage");
  if (position === -1 || isByUllage) return null;
  const heightsCm = rows.map((row) => row.readingCm + row.values[position]).filter(Number.isFinite);
  const isConstant = heightsCm.every(
    (heightCm) => Math.abs(heightCm - heightsCm[0]) <= REFERENCE_HEIGHT_TOLERANCE_CM,
  );
  return isConstant && heightsCm[0] > 0 ? roundToDecimals(heightsCm[0], 6) : null;
}

export function isTableComplete({ errors, questions }) {
  return errors.length === 0 && questions.length === 0;
}

/** Returns the parts of a resolved table that a tank stores. */
export function getStoredParts({ calibration, trimTable, heelTable, isByUllage }) {
  return { calibration, trimTable, heelTable, isByUllage };
}

function listSignNames(columns) {
  return Object.entries(SIGN_NAMES).flatMap(([role, signName]) => {
    const roleColumns = columns.filter((column) => column.role === role && column.value !== 0);
    const isSigned = roleColumns.length > 0 && !roleColumns.some(({ isDirected }) => isDirected);
    return isSigned ? [signName] : [];
  });
}

function findHeightError(rows, { referenceHeightCm }) {
  if (!(referenceHeightCm > 0)) {
    return { message: "This table is by ullage. Enter the tank's reference height." };
  }
  if (rows.length === 0 || rows[0].readingCm <= referenceHeightCm) return null;
  return {
    message: `The ullage reaches ${formatQuantity(rows[0].readingCm, "cm")}, more than the reference height of ${formatQuantity(referenceHeightCm, "cm")}. Check the height and the level unit.`,
  };
}

function buildTable({ rows, block, isByUllage }, answers) {
  const { referenceHeightCm } = answers;
  const evenKeelPosition = block.findIndex(({ role }) => role === "volume");
  const trims = listInclinations(block, "trim", answers, evenKeelPosition);
  const heels = listInclinations(block, "heel", answers, null);
  function selectValues(inclinations) {
    const positions = inclinations.map(({ position }) => position);
    return rows.map(({ values }) => positions.map((index) => (index === null ? 0 : values[index])));
  }

  return {
    calibration: rows.map(({ readingCm, volumeM3 }) => ({
      levelCm: isByUllage
        ? convertUllageToLevelCm({ referenceHeightCm, ullageCm: readingCm })
        : readingCm,
      volumeM3,
    })),
    trimTable: trims && { trimsM: trims.map(({ value }) => value), volumesM3: selectValues(trims) },
    heelTable: heels && {
      heelsDeg: heels.map(({ value }) => value),
      correctionsM3: selectValues(heels),
    },
  };
}

/** Returns `{ value, position }` per column of `role`, ascending in stored sign and including 0. */
function listInclinations(block, role, answers, zeroPosition) {
  const signName = SIGN_NAMES[role];
  const sign = listSignNames(block).includes(signName) ? (answers[signName] ?? 1) : 1;
  const inclinations = block.flatMap((column, position) =>
    column.role === role && column.value !== 0 ? [{ value: sign * column.value, position }] : [],
  );
  if (inclinations.length === 0) return null;
  return [...inclinations, { value: 0, position: zeroPosition }].sort(
    (first, second) => first.value - second.value,
  );
}
