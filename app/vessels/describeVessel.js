import { NO_BREAK_SPACE } from "@/src/lib/numbers";
import { joinDetails } from "@/src/lib/text";

export function describeVessel({ type, imo, isReadOnly }) {
  return joinDetails([type, imo && `IMO${NO_BREAK_SPACE}${imo}`, isReadOnly && "Read-only"]);
}
