import { useBackupStatus } from "@/src/hooks/useBackup";
import { useInstantFormatter } from "@/src/hooks/useClock";
import { NO_BREAK_SPACE } from "@/src/lib/numbers";

/** Returns text such as "Last backup today 08:10". It is blank while loading, to keep its line. */
export function useLastBackupText() {
  const formatInstant = useInstantFormatter();
  const { data: status, error } = useBackupStatus();
  if (error) return "The last backup's date could not be read";
  if (!status) return NO_BREAK_SPACE;
  if (!status.lastBackup) return "No backup yet";
  const { createdAt, includesDocuments } = status.lastBackup;
  return `Last backup ${formatInstant(createdAt)}${includesDocuments ? "" : ", without documents"}`;
}
