import { formatCount } from "@/src/lib/text";
import { getEntryStatus } from "@/src/orb/entryStatus";
import { DRAFT_NOTICE, formatBookDay, listBookRows } from "@/src/orb/wording";
import { COLORS } from "@/src/theme";

import { renderStatus, renderText } from "./blocks";
import { buildReport } from "./buildReport";
import { html } from "./html";
import { renderTable } from "./table";

const COLUMNS = [
  { heading: "Date", widthPercent: 15 },
  { heading: "Code", widthPercent: 7 },
  { heading: "Item", widthPercent: 7 },
  { heading: "Record of operations / signature of officer in charge" },
  { heading: "Status", widthPercent: 14 },
];

// Each coded block is one tbody: ruled like the book, and on the same page as its signature.
const BOOK_STYLESHEET = html`<style>
  .book tbody {
    break-inside: avoid;
  }
  .book td {
    padding-bottom: 0;
    border-bottom: 0;
  }
  .book td + td {
    border-left: 1px solid ${COLORS.light.divider};
  }
  .book tr:last-child td {
    padding-bottom: 6px;
    border-bottom: 1px solid ${COLORS.light.inputBorder};
  }
</style>`;

/** `entries` are saved entries with their `differences`, in book order. */
export function buildOrbReport({ vessel, entries, startDay, endDay, today }) {
  const draftCount = entries.filter((entry) => entry.status === "Draft").length;
  const table = renderTable({
    columns: COLUMNS,
    groups: entries.flatMap(buildGroups),
    emptyText: "No entries in this period.",
  });
  return buildReport({
    title: "Oil Record Book Part I drafts",
    subject: vessel.name,
    imo: vessel.imo,
    subtitle: `${formatBookDay(startDay)} to ${formatBookDay(endDay)}`,
    day: today,
    facts: [
      { label: "IMO number", value: vessel.imo },
      { label: "Flag", value: vessel.flag },
      { label: "Prepared", value: formatBookDay(today) },
    ],
    notice: `${DRAFT_NOTICE} This document is not the Oil Record Book and does not replace it.`,
    sections: [
      {
        heading: "Machinery space operations",
        lead:
          entries.length > 0 &&
          `${formatCount(entries.length, "entry", "entries")}, ${draftCount} not yet transcribed.`,
        content: html`${BOOK_STYLESHEET}
          <div class="book">${table}</div>`,
      },
    ],
  });
}

function buildGroups(entry) {
  const statusCell = renderStatus(getEntryStatus(entry));
  return entry.items.map((block) => ({
    rows: listBookRows([block]).map(({ dateText, code, itemNumber, lines }) => [
      dateText,
      code,
      itemNumber,
      renderText(lines.join("\n")),
      code ? statusCell : "",
    ]),
  }));
}
