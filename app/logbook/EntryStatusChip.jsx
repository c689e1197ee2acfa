import StatusChip from "@/src/components/StatusChip";

/** Renders nothing unless `entry` is an outstanding entry. */
export default function EntryStatusChip({ entry }) {
  if (entry.kind !== "outstanding") return null;
  if (entry.resolvedOn) return <StatusChip label="Resolved" tone="success" />;
  return <StatusChip label="Open" tone="warning" />;
}
