import { canAcceptAssumedUnits } from "@/src/calibration/importDrafts";
import Banner from "@/src/components/Banner";
import { formatCount } from "@/src/lib/text";

/** Confirms cm and m³ in one tap for the `drafts` whose headings omit a unit. */
export default function AssumedUnitsBanner({ drafts, onChange }) {
  const openDrafts = drafts.filter(canAcceptAssumedUnits);
  if (openDrafts.length === 0) return null;

  function acceptUnits() {
    for (const { id } of openDrafts) onChange(id, { acceptsAssumedUnits: true });
  }

  return (
    <Banner
      tone="warning"
      title={`Units are missing in ${formatCount(openDrafts.length, "table")}.`}
      message="Set any in mm or litres below. For the rest:"
      action={{ label: "Use cm and m³", onPress: acceptUnits }}
    />
  );
}
