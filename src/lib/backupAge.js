import { countDaysBetween } from "./dates";
import { getWallTime } from "./timeZones";

const BACKUP_INTERVAL_DAYS = 30;

/**
 * Returns the days since the last backup, or since the first vessel without one, once they reach
 * BACKUP_INTERVAL_DAYS. Returns null while no backup is due.
 */
export function countOverdueBackupDays({ lastBackup, firstVesselAt }, { today, timeZone }) {
  const startInstant = lastBackup?.createdAt ?? firstVesselAt;
  if (!startInstant) return null;
  const dayCount = countDaysBetween(getWallTime(startInstant, timeZone).day, today);
  return dayCount >= BACKUP_INTERVAL_DAYS ? dayCount : null;
}
