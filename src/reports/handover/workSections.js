import { formatDay } from "@/src/lib/dates";
import { getLogKind } from "@/src/lib/logKinds";
import { joinDetails } from "@/src/lib/text";

import { renderStatus, renderText } from "../blocks";
import { renderTable } from "../table";

const DATE_WIDTH_PERCENT = 14;
const OPEN_STATUSES = {
  Outstanding: { label: "Outstanding", tone: "warning" },
  InProgress: { label: "In Progress", tone: "accent" },
  Pending: { label: "Pending", tone: "neutral" },
};

export function renderOpenItems(items) {
  return renderTable({
    columns: [
      { heading: "No.", widthPercent: 7, isFigure: true },
      { heading: "Item" },
      { heading: "Raised", widthPercent: DATE_WIDTH_PERCENT },
      { heading: "Status", widthPercent: 14 },
    ],
    rows: items.map((item, index) => [
      index + 1,
      renderText(item.text, describeSource(item)),
      item.date && formatDay(item.date),
      renderStatus(OPEN_STATUSES[item.status]),
    ]),
    emptyText: "No outstanding items or unfinished tasks are recorded.",
  });
}

export function renderCompletedWork(items) {
  return renderDatedTable(items, {
    getDay: (item) => item.completedOn,
    columns: [{ heading: "Work done" }],
    buildCells: (item) => [
      renderText(
        item.text,
        joinDetails([
          describeSource(item),
          item.raisedOn && `Resolved, outstanding since ${formatDay(item.raisedOn)}`,
        ]),
      ),
    ],
    emptyText: "No completed work is recorded in this period.",
  });
}

export function renderLogEntries(entries) {
  return renderDatedTable(entries, {
    getDay: (entry) => entry.date,
    columns: [{ heading: "Entry" }, { heading: "Kind", widthPercent: 14 }],
    buildCells: (entry) => [
      renderText(
        entry.text,
        joinDetails([
          entry.machineName,
          entry.resolvedOn && `Resolved ${formatDay(entry.resolvedOn)}`,
        ]),
      ),
      getLogKind(entry.kind).label,
    ],
    emptyText: "No activities or watch notes are recorded in this period.",
  });
}

export function renderRecommendations(entries) {
  return renderDatedTable(entries, {
    getDay: (entry) => entry.date,
    columns: [{ heading: "Recommendation" }],
    buildCells: (entry) => [renderText(entry.text, entry.machineName)],
    emptyText: "No recommendations are recorded in this period.",
  });
}

function renderDatedTable(items, { getDay, columns, buildCells, emptyText }) {
  // Formatting is the costliest step of a row, and many rows share a day.
  const days = [...new Set(items.map(getDay))];
  const textsByDay = new Map(days.map((day) => [day, day ? formatDay(day) : "Not dated"]));
  return renderTable({
    columns: [{ heading: "Date", widthPercent: DATE_WIDTH_PERCENT }, ...columns],
    rows: items.map((item) => [textsByDay.get(getDay(item)), ...buildCells(item)]),
    emptyText,
  });
}

function describeSource({ machineName, listName }) {
  return joinDetails([machineName, listName && `Work list: ${listName}`]);
}
