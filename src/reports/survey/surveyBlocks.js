import { formatDay } from "@/src/lib/dates";
import { formatQuantity, NO_BREAK_SPACE } from "@/src/lib/numbers";
import { joinDetails } from "@/src/lib/text";
import { getWallTime } from "@/src/lib/timeZones";
import { formatTonnes } from "@/src/surveys/surveyMass";
import { listComparisonLines } from "@/src/surveys/surveyResult";

import { html } from "../html";
import { renderTable } from "../table";

// The parts that the survey report and the letter of protest share. `result` is a survey's snapshot.

/** Returns the title block's options for buildReport. An empty fact is filled in by pen. */
export function buildTitleBlock(result) {
  const { vessel, closing, sulphurPercent } = result;
  const sulphurText = sulphurPercent !== null && `${formatQuantity(sulphurPercent, "%")} sulphur`;
  return {
    subject: vessel.name,
    imo: vessel.imo,
    subtitle: joinDetails([vessel.imo && `IMO ${vessel.imo}`, vessel.flag]),
    day: getWallTime(closing.takenAt, closing.timeZone).day,
    facts: [
      { label: "Port or place", value: result.port ?? "" },
      { label: "Supplier", value: result.supplierName ?? "" },
      { label: "Barge or terminal", value: result.bargeName ?? "" },
      { label: "Delivery note number", value: result.bdnNumber ?? "" },
      { label: "Grade", value: joinDetails([result.fuelGrade, sulphurText]) },
      { label: "Closing readings", value: formatStageTime(closing) },
    ],
  };
}

export function formatStageTime({ takenAt, timeZone }) {
  const { day, time } = getWallTime(takenAt, timeZone);
  return `${formatDay(day)} ${time}${NO_BREAK_SPACE}LT`;
}

export function describeDifference({ differenceT, differencePercent }) {
  if (differenceT === 0) return "The quantity received equals the delivery note.";
  const percentText = formatQuantity(Math.abs(differencePercent), "%", 2);
  return `The quantity received is ${formatTonnes(Math.abs(differenceT))} (${percentText}) ${differenceT < 0 ? "less" : "more"} than the delivery note states.`;
}

export function renderComparison(comparison) {
  const lines = listComparisonLines(comparison);
  return renderTable({
    columns: lines.map(({ label }) => ({ heading: label, isFigure: true })),
    rows: [lines.map(({ value, isResult }) => (isResult ? html`<b>${value}</b>` : value))],
  });
}
