import { formatCount } from "@/src/lib/text";
import { STATUS_TONES } from "@/src/orb/entryStatus";
import { DRAFT_NOTICE, formatBookDay, listBookRows } from "@/src/orb/wording";

import { renderStatus, renderText } from "./blocks";
import { buildReport } from "./buildReport";
import { renderTable } from "./table";

const COLUMNS = [
  { heading: "Date", widthPercent: 15 },
  { heading: "Code", widthPercent: 7 },
  { heading: "Item no.", widthPercent: 7 },
  { heading: "Record of operations / signature of officer in charge" },
  { heading: "Status", widthPercent: 13 },
];

/** `entries` are `{ items, status }` in book order. */
export function buildOrbReport({ vessel, entries, startDay, endDay, today }) {
  const draftCount = entries.filter((entry) => entry.status === "Draft").length;
  return buildReport({
    title: "Oil Record Book Part I drafts",
    subject: vessel.name,
    subtitle: `${formatBookDay(startDay)} to ${formatBookDay(endDay)}`,
    day: today,
    facts: [
      { label: "IMO number", value: vessel.imo },
      { label: "Flag", value: vessel.flag },
      { label: "Prepared on", value: formatBookDay(today) },
    ],
    notice: `${DRAFT_NOTICE} This document is not the Oil Record Book and does not replace it.`,
    sections: [
      {
        heading: "Machinery space operations",
        lead: `${formatCount(entries.length, "entry", "entries")}, ${draftCount} not yet transcribed.`,
        content: renderTable({
          columns: COLUMNS,
          rows: entries.flatMap(buildRows),
          emptyText: "No entries in this period.",
        }),
      },
    ],
  });
}

function buildRows({ items, status }) {
  const statusCell = renderStatus({ label: status, tone: STATUS_TONES[status] });
  return listBookRows(items).map(({ dateText, code, itemNumber, lines }) => [
    dateText,
    code,
    itemNumber,
    renderText(lines.join("\n")),
    code ? statusCell : "",
  ]);
}
