import { formatChange } from "@/src/lib/numbers";

import { formatTonnes, roundSheetFigure } from "./surveyMass";

/**
 * Returns the snapshot that a finished survey stores. Its screen, its PDFs and its ORB entry read
 * nothing else. `evaluation` is an evaluateSurvey result without problems.
 */
export function buildSurveyResult({ inputs, evaluation, vessel, officer }) {
  const { setup, opening, closing, delivery, comparison } = evaluation;
  const { bdnMassT, consumedMassT, ...deliveryDetails } = delivery.values;
  return {
    vessel,
    officer,
    ...setup.values,
    ...deliveryDetails,
    comparison,
    opening: getStageConditions(opening, inputs.opening.timeZone),
    closing: getStageConditions(closing, inputs.closing.timeZone),
    tanks: closing.rows.map(({ tank, figures }, rowIndex) => ({
      id: tank.id,
      name: tank.name,
      content: tank.content,
      opening: opening.rows[rowIndex].figures,
      closing: figures,
      changeT: roundSheetFigure(figures.massT - opening.rows[rowIndex].figures.massT),
    })),
  };
}

/** Returns the `{ label, value, isResult? }` lines from the two totals to the difference. */
export function listComparisonLines(comparison) {
  return [
    { label: "Closing", value: formatTonnes(comparison.closingMassT) },
    { label: "Less opening", value: formatTonnes(comparison.openingMassT) },
    { label: "Plus consumed", value: formatTonnes(comparison.consumedMassT) },
    { label: "Received", value: formatTonnes(comparison.receivedMassT), isResult: true },
    { label: "Less delivery note", value: formatTonnes(comparison.bdnMassT) },
    { label: "Difference", value: formatChange(comparison.differenceT, "t", 3), isResult: true },
  ];
}

/** `trimM` and `heelDeg` are null when no tank's table uses them. */
function getStageConditions({ takenAt, rows }, timeZone) {
  const [trimM, heelDeg] = ["trimM", "heelDeg"].map(
    (name) => rows.map((row) => row.figures.reading[name]).find(Number.isFinite) ?? null,
  );
  return { takenAt, timeZone, trimM, heelDeg };
}
