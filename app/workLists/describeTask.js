import { formatRelativeDay } from "@/src/lib/dates";
import { getJobSystem } from "@/src/lib/jobLibrary";
import { joinDetails } from "@/src/lib/text";

export function describeTask({ libraryJobId, machineName, loggedOn }, today) {
  return joinDetails([
    machineName ?? getJobSystem(libraryJobId) ?? "Own task",
    loggedOn && `logged ${formatRelativeDay(loggedOn, today)}`,
  ]);
}
