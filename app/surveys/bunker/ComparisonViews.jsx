import DetailRow from "@/src/components/DetailRow";
import GroupCaption from "@/src/components/GroupCaption";
import ResultPanel from "@/src/components/ResultPanel";
import RowGroup from "@/src/components/RowGroup";
import { formatChange, formatNumber } from "@/src/lib/numbers";
import { getDeliveryStatus } from "@/src/surveys/surveyMass";
import { listComparisonLines } from "@/src/surveys/surveyResult";

/** `comparison` is null while a stage is incomplete. `prompt` shows while it has no difference. */
export function ReceivedPanel({ comparison, massBasis, prompt }) {
  return (
    <ResultPanel
      label={`Received, in ${massBasis}`}
      value={formatNumber(comparison?.receivedMassT, 3)}
      unit="t"
      caption={comparison?.bdnMassT ? describeOutcome(comparison) : prompt}
    />
  );
}

export function ComparisonCard({ comparison }) {
  return (
    <>
      <GroupCaption title="Working" />
      <RowGroup>
        {listComparisonLines(comparison).map(({ label, value }) => (
          <DetailRow key={label} label={label} value={value} isFigure />
        ))}
      </RowGroup>
    </>
  );
}

export function describeOutcome(comparison) {
  const percentText = formatChange(comparison.differencePercent, "%", 2);
  return `${getDeliveryStatus(comparison).label} (${percentText}) against the delivery note`;
}
