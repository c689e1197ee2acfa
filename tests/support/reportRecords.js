import { addCalendarDays } from "@/src/lib/dates";
import { HANDOVER_SECTION_IDS } from "@/src/reports/handover/handoverOptions";
import { insertLogEntry } from "@/src/services/logEntryRows";

import { TODAY } from "./testDevice";

const HANDOVER_OPTIONS = {
  startDay: "2027-03-01",
  endDay: TODAY,
  sectionIds: HANDOVER_SECTION_IDS,
};

const ROUTINE_ENTRIES = [
  { kind: "activity", text: "Boiler water tested and dosed. Chlorides 40 ppm, phosphate 25 ppm." },
  {
    kind: "maintenance",
    text: "Opened the fuel purifier, cleaned the disc stack and renewed the bowl seal rings. Run up and checked for vibration and leaks.",
  },
  { kind: "watchNote", text: "Unit 4 exhaust 12 °C above the mean.\nFuel index unchanged." },
  { kind: "maintenance", text: "Cleaned the sea chest strainer." },
];

export function buildHandover({ services, vesselId }, options) {
  return services.handovers.buildReport(vesselId, { ...HANDOVER_OPTIONS, ...options });
}

/** Inserts `entryCount` entries, spread evenly over the `dayCount` days that end today. */
export function insertRoutineEntries({ adapters, database, vesselId }, { entryCount, dayCount }) {
  return database.runTransaction(async (transaction) => {
    for (let index = 0; index < entryCount; index += 1) {
      const date = addCalendarDays(TODAY, -Math.floor((index * dayCount) / entryCount));
      const input = { ...ROUTINE_ENTRIES[index % ROUTINE_ENTRIES.length], date };
      await insertLogEntry(transaction, { ...adapters, vesselId, input });
    }
  });
}

// These write rows directly, so that a test can state dates that the services take from the clock.

export function insertEntryRow(workspace, columns) {
  const defaults = { date: "2027-03-05", searchText: "", createdAt: `${TODAY}T08:00:00.000Z` };
  return insertRow(workspace, "logEntries", {
    vesselId: workspace.vesselId,
    ...defaults,
    ...columns,
  });
}

/** Inserts the task into a new work list, "Port jobs", and returns the list's id. */
export async function insertTaskRow(workspace, columns) {
  const listId = await insertRow(workspace, "workLists", {
    vesselId: workspace.vesselId,
    name: "Port jobs",
    createdAt: "2026-01-01T08:00:00.000Z",
  });
  await insertRow(workspace, "tasks", { listId, sortIndex: 0, ...columns });
  return listId;
}

export function insertCertificateRow(workspace, columns) {
  const defaults = { vesselId: workspace.vesselId, category: "other", issued: "2024-06-14" };
  return insertRow(workspace, "certificates", { ...defaults, ...columns });
}

async function insertRow({ adapters, database }, tableName, columns) {
  const id = adapters.createId();
  await database.runTransaction((transaction) =>
    transaction.insertRow(tableName, { id, ...columns }),
  );
  return id;
}
