import { addCalendarDays } from "@/src/lib/dates";

const EXPIRY_WINDOW_DAYS = 30;

export function createDashboardService({ database }) {
  /** The certificate counts include personal certificates. */
  function getCounts(vesselId, today) {
    return database.runExclusive(async ({ selectRow }) => ({
      ...(await selectRow(
        `SELECT
           (SELECT count(*) FROM machinery WHERE vesselId = vessels.id) AS machineryCount,
           EXISTS (SELECT 1 FROM workLists WHERE vesselId = vessels.id) AS hasWorkList,
           EXISTS (SELECT 1 FROM logEntries WHERE vesselId = vessels.id) AS hasLogEntry
         FROM vessels WHERE id = ?`,
        [vesselId],
      )),
      ...(await selectRow(
        `SELECT count(*) AS openTaskCount, count(*) FILTER (WHERE status = 'InProgress') AS startedTaskCount
         FROM workLists JOIN tasks ON tasks.listId = workLists.id
         WHERE vesselId = ? AND status IN ('Pending', 'InProgress')`,
        [vesselId],
      )),
      ...(await selectRow(
        `SELECT count(*) AS certificateCount,
           count(*) FILTER (WHERE expires < ?) AS expiredCertificateCount,
           count(*) FILTER (WHERE expires BETWEEN ? AND ?) AS expiringCertificateCount
         FROM certificates WHERE vesselId = ? OR vesselId IS NULL`,
        [today, today, addCalendarDays(today, EXPIRY_WINDOW_DAYS), vesselId],
      )),
    }));
  }

  return { getCounts };
}
