import { z } from "zod";

import { formatDay } from "@/src/lib/dates";
import { sumValues } from "@/src/lib/numbers";
import { createDaySchema, createTextSchema } from "@/src/lib/schemas";

/** About 400 pages. The phone's print engine holds the whole document in memory. */
export const MAX_HANDOVER_RECORD_COUNT = 10_000;

/** In print order: the present state, which the reliever needs first, then the history. */
export const HANDOVER_SECTIONS = [
  { id: "particulars", label: "Vessel particulars" },
  { id: "openItems", label: "Open items" },
  { id: "recommendations", label: "Recommendations" },
  { id: "machinery", label: "Machinery and running hours" },
  { id: "tanks", label: "Tanks and quantities" },
  { id: "certificates", label: "Vessel certificates" },
  { id: "notes", label: "Technical notes" },
  { id: "completedWork", label: "Completed work" },
  { id: "logEntries", label: "Log entries" },
  { id: "calculations", label: "Saved calculations" },
  { id: "signatures", label: "Signatures" },
];

export const HANDOVER_SECTION_IDS = HANDOVER_SECTIONS.map((section) => section.id);

export const handoverOptionsSchema = z
  .object({
    startDay: createDaySchema({ requiredMessage: "Choose the first day." }),
    endDay: createDaySchema({ requiredMessage: "Choose the last day." }),
    sectionIds: z.array(z.enum(HANDOVER_SECTION_IDS)).min(1, "Choose at least one section."),
    outgoingName: createTextSchema(),
    outgoingRank: createTextSchema(),
    relieverName: createTextSchema(),
    port: createTextSchema(),
  })
  .refine(({ startDay, endDay }) => startDay <= endDay, {
    path: ["endDay"],
    message: "The last day cannot be before the first day.",
  });

/** Returns the refusal when the selected sections are past the limit, or null. */
export function describeSizeError(countsBySection, sectionIds) {
  const recordCount = sumValues(sectionIds.map((id) => countsBySection[id]?.listedCount ?? 0));
  if (recordCount <= MAX_HANDOVER_RECORD_COUNT) return null;
  return `These sections hold ${recordCount} records, and one handover takes up to ${MAX_HANDOVER_RECORD_COUNT}. Choose a shorter period or fewer sections.`;
}

export function describePeriod({ startDay, endDay }) {
  return `${formatDay(startDay)} to ${formatDay(endDay)}`;
}
