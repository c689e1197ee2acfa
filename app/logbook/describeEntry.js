import { formatDay } from "@/src/lib/dates";
import { joinDetails } from "@/src/lib/text";

/** Returns the entry's machine, work list and resolution date, where it has them. */
export function describeEntryContext({ machineName, workListName, resolvedOn }) {
  return joinDetails([
    machineName,
    workListName && `From ${workListName}`,
    resolvedOn && `Resolved ${formatDay(resolvedOn)}`,
  ]);
}
