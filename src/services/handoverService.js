import { requireRecord, UserFacingError } from "@/src/lib/errors";
import { parseInput } from "@/src/lib/schemas";
import { buildHandoverReport } from "@/src/reports/handover/buildHandoverReport";
import {
  describeSizeError,
  handoverOptionsSchema,
  MAX_HANDOVER_RECORD_COUNT,
} from "@/src/reports/handover/handoverOptions";

import { countSectionRows, selectSectionRows } from "./handoverRows";

export function createHandoverService({ database, clock }) {
  /** Returns `{ listedCount, omittedCount }` by section id; omitted records are outside the period. */
  function countRecords(vesselId, { startDay, endDay }) {
    const scope = { vesselId, startDay, endDay, timeZone: clock.getTimeZone() };
    return database.runExclusive((reader) => countSectionRows(reader, scope));
  }

  /** `input` holds the fields of handoverOptionsSchema. It only reads, so a read-only vessel works. */
  async function buildReport(vesselId, input) {
    const options = parseInput(handoverOptionsSchema, input);
    const timeZone = clock.getTimeZone();
    const records = await database.runExclusive((reader) =>
      selectRecords(reader, { ...options, vesselId, timeZone }),
    );
    return buildHandoverReport({ ...records, options, now: clock.getNow(), timeZone });
  }

  return { countRecords, buildReport };
}

async function selectRecords(reader, { sectionIds, ...scope }) {
  const vessel = await reader.selectRow("SELECT * FROM vessels WHERE id = ?", [scope.vesselId]);
  requireRecord(vessel, "vessels", scope.vesselId);

  const countsBySection = await countSectionRows(reader, scope);
  const userMessage = describeSizeError(countsBySection, sectionIds);
  if (userMessage) {
    throw new UserFacingError(
      `sectionIds ${sectionIds} list over ${MAX_HANDOVER_RECORD_COUNT} records`,
      {
        code: "handoverTooLarge",
        userMessage,
      },
    );
  }

  const rowsBySection = {};
  for (const sectionId of sectionIds) {
    rowsBySection[sectionId] = await selectSectionRows(reader, scope, sectionId);
  }
  return { vessel, countsBySection, rowsBySection };
}
