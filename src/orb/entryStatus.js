import { findNegativeRetained } from "./tankChanges";

export const STATUS_TONES = { Draft: "warning", Transcribed: "success" };

/** The `{ label, tone }` of a listed entry: its status, and any problem with its figures. */
export function getEntryStatus(entry) {
  const { status, differences } = entry;
  if (differences.length > 0) return { label: `${status}, figures changed`, tone: "danger" };
  if (findNegativeRetained(entry)) return { label: `${status}, below 0`, tone: "danger" };
  return { label: status, tone: STATUS_TONES[status] };
}
