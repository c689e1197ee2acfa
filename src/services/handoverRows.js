import { addCalendarDays } from "@/src/lib/dates";
import { getInstant } from "@/src/lib/timeZones";

// Each log entry and each task belongs to exactly one section. A logged task is represented by its
// log entry. A resolved outstanding entry is completed work on the day it was resolved, unless only
// the day it was raised is in the period: then it is a log entry.

const ENTRIES = "scope JOIN logEntries AS entry USING (vesselId)";
const UNLOGGED_TASKS = `scope JOIN workLists USING (vesselId)
  JOIN tasks INDEXED BY unloggedTasks ON listId = workLists.id AND loggedEntryId IS NULL`;
const IS_RESOLVED_OUTSIDE_PERIOD =
  "(date BETWEEN startDay AND endDay AND resolvedOn NOT BETWEEN startDay AND endDay)";

// With subqueries instead of joins, and UNION ALL instead of OR, a count reads only logEntriesByKind.
const MACHINE_NAME = "(SELECT name FROM machinery WHERE machinery.id = machineryId)";
const SOURCE_LIST_NAME = `(SELECT name FROM tasks JOIN workLists ON workLists.id = listId
  WHERE tasks.id = sourceTaskId)`;

/** Each `select` gives all of a section's rows, with `isListed` true for those in the period. */
const SECTION_QUERIES = {
  openItems: {
    select: `
      SELECT TRUE AS isListed, 'Outstanding' AS status, date, text, ${MACHINE_NAME} AS machineName,
        NULL AS listName, createdAt, entry.rowid AS sortIndex
      FROM ${ENTRIES} WHERE kind = 'outstanding' AND resolvedOn IS NULL
      UNION ALL
      SELECT TRUE, status, NULL, text, ${MACHINE_NAME}, workLists.name, createdAt, sortIndex
      FROM ${UNLOGGED_TASKS} WHERE status <> 'Done'`,
    orderBy: "date NULLS LAST, createdAt, listName, sortIndex",
  },
  completedWork: {
    select: `
      SELECT date BETWEEN startDay AND endDay AS isListed, date AS completedOn, NULL AS raisedOn,
        text, ${MACHINE_NAME} AS machineName, ${SOURCE_LIST_NAME} AS listName,
        entry.rowid AS sortIndex
      FROM ${ENTRIES} WHERE kind = 'maintenance'
      UNION ALL
      SELECT resolvedOn BETWEEN startDay AND endDay, resolvedOn, date,
        text, ${MACHINE_NAME}, ${SOURCE_LIST_NAME}, entry.rowid
      FROM ${ENTRIES}
      WHERE kind = 'outstanding' AND resolvedOn IS NOT NULL AND NOT ${IS_RESOLVED_OUTSIDE_PERIOD}
      UNION ALL
      SELECT doneOn IS NULL OR doneOn BETWEEN startDay AND endDay, doneOn, NULL,
        text, ${MACHINE_NAME}, workLists.name, tasks.rowid
      FROM ${UNLOGGED_TASKS} WHERE status = 'Done'`,
    orderBy: "completedOn NULLS LAST, listName, sortIndex",
  },
  logEntries: buildEntryQuery([
    "kind IN ('activity', 'watchNote')",
    `kind = 'outstanding' AND ${IS_RESOLVED_OUTSIDE_PERIOD}`,
  ]),
  recommendations: buildEntryQuery(["kind = 'recommendation'"]),
  calculations: {
    select: `
      SELECT updatedAt >= startInstant AND updatedAt < endInstant AS isListed,
        kind, title, resultText, updatedAt
      FROM scope JOIN calculations USING (vesselId)`,
    orderBy: "updatedAt",
  },
  machinery: buildTableQuery("machinery", "name"),
  tanks: buildTableQuery("tanksWithBalance", "sortIndex"),
  certificates: buildTableQuery("certificates", "title"),
  notes: buildTableQuery("notes", "updatedAt DESC"),
};

/** Returns `{ listedCount, omittedCount }` for each section that lists records, by section id. */
export async function countSectionRows(reader, scope) {
  const countsBySection = {};
  for (const [sectionId, { select }] of Object.entries(SECTION_QUERIES)) {
    [countsBySection[sectionId]] = await selectInScope(
      reader,
      scope,
      `SELECT count(*) FILTER (WHERE isListed) AS listedCount,
         count(*) FILTER (WHERE NOT isListed) AS omittedCount
       FROM (${select})`,
    );
  }
  return countsBySection;
}

/** Returns the rows that a section lists; none for a section without records, such as signatures. */
export async function selectSectionRows(reader, scope, sectionId) {
  const query = SECTION_QUERIES[sectionId];
  if (!query) return [];
  return selectInScope(
    reader,
    scope,
    `SELECT * FROM (${query.select}) WHERE isListed ORDER BY ${query.orderBy}`,
  );
}

function selectInScope(reader, { vesselId, startDay, endDay, timeZone }, sql) {
  const instants = [startDay, addCalendarDays(endDay, 1)].map((day) =>
    getInstant({ day, time: "00:00" }, timeZone).toISOString(),
  );
  return reader.selectRows(
    `WITH scope (vesselId, startDay, endDay, startInstant, endInstant) AS (VALUES (?, ?, ?, ?, ?)) ${sql}`,
    [vesselId, startDay, endDay, ...instants],
  );
}

/** Selects the entries that meet one of `conditions`, which exclude each other. */
function buildEntryQuery(conditions) {
  const selects = conditions.map(
    (condition) => `
      SELECT date BETWEEN startDay AND endDay AS isListed, date, kind, text, resolvedOn,
        ${MACHINE_NAME} AS machineName, createdAt, entry.rowid AS sortIndex
      FROM ${ENTRIES} WHERE ${condition}`,
  );
  return { select: selects.join(" UNION ALL "), orderBy: "date, createdAt, sortIndex" };
}

function buildTableQuery(tableName, orderBy) {
  return {
    select: `SELECT TRUE AS isListed, ${tableName}.* FROM scope JOIN ${tableName} USING (vesselId)`,
    orderBy,
  };
}
