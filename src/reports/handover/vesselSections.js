import { getTool } from "@/src/calculators/tools";
import { formatDay } from "@/src/lib/dates";
import { MACHINERY_CATEGORIES } from "@/src/lib/machineryCategories";
import { formatNumber } from "@/src/lib/numbers";
import { compareNames } from "@/src/lib/text";
import { getWallTime } from "@/src/lib/timeZones";

import { MISSING_TEXT, renderFacts, renderText } from "../blocks";
import { html } from "../html";
import { renderTable } from "../table";

export function renderParticulars(vessel) {
  return renderFacts([
    { label: "IMO number", value: vessel.imo },
    { label: "Type", value: vessel.type },
    { label: "Flag", value: vessel.flag },
    { label: "Gross tonnage", value: formatNumber(vessel.grossTonnage) },
    { label: "Main engine", value: vessel.mainEngineSummary },
  ]);
}

export function renderMachinery(machines) {
  const groups = MACHINERY_CATEGORIES.map(({ value, groupLabel }) => ({
    heading: groupLabel,
    rows: machines
      .filter((machine) => machine.category === value)
      .sort((first, second) => compareNames(first.name, second.name))
      .map(buildMachineCells),
  }));
  return renderTable({
    columns: [
      { heading: "Machine" },
      { heading: "Make and model", widthPercent: 28 },
      { heading: "Power", unit: "kW", widthPercent: 9, isFigure: true },
      { heading: "Speed", unit: "rpm", widthPercent: 9, isFigure: true },
      { heading: "Running hours", widthPercent: 12, isFigure: true },
    ],
    groups: groups.filter((group) => group.rows.length > 0),
    emptyText: "No machinery is recorded.",
  });
}

export function renderNotes(notes, { timeZone }) {
  return renderTable({
    columns: [{ heading: "Subject", widthPercent: 28 }, { heading: "Note" }],
    rows: notes.map(({ title, body, updatedAt }) => [
      renderText(
        html`<b>${title}</b>`,
        `Updated ${formatDay(getWallTime(updatedAt, timeZone).day)}`,
      ),
      body && renderText(body),
    ]),
    emptyText: "No technical notes are recorded.",
  });
}

export function renderCalculations(calculations, { timeZone }) {
  return renderTable({
    columns: [
      { heading: "Date", widthPercent: 14 },
      { heading: "Calculation" },
      { heading: "Result", widthPercent: 30, isFigure: true },
    ],
    rows: calculations.map(({ kind, title, resultText, updatedAt }) => [
      formatDay(getWallTime(updatedAt, timeZone).day),
      renderText(title, getTool(kind)?.title !== title && getTool(kind)?.title),
      resultText,
    ]),
    emptyText: "No calculations were saved in this period.",
  });
}

function buildMachineCells({ name, notes, make, model, serial, powerKw, rpm, runningHours }) {
  const makeAndModel = [make, model].filter(Boolean).join(" ") || MISSING_TEXT;
  return [
    renderText(name, notes),
    renderText(makeAndModel, serial && `Serial ${serial}`),
    formatNumber(powerKw),
    formatNumber(rpm),
    formatNumber(runningHours),
  ];
}
