import { canAcceptAssumedUnits } from "@/src/calibration/importDrafts";
import Banner from "@/src/components/Banner";
import Button from "@/src/components/Button";
import { formatCount } from "@/src/lib/text";

/** Confirms cm and m³ in one tap for the `drafts` whose headings omit a unit. */
export default function AssumedUnitsQuestion({ drafts, onChange }) {
  const openDrafts = drafts.filter(canAcceptAssumedUnits);
  if (openDrafts.length === 0) return null;
  const countText = formatCount(openDrafts.length, "table");

  function acceptUnits() {
    for (const { id } of openDrafts) onChange(id, { acceptsAssumedUnits: true });
  }

  return (
    <>
      <Banner
        tone="warning"
        title={`A unit is missing in ${countText}.`}
        message="If one is in mm or litres, choose that in the table first."
      />
      <Button variant="secondary" label={`Use cm and m³ for ${countText}`} onPress={acceptUnits} />
    </>
  );
}
