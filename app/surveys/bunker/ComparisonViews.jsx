import DetailRow from "@/src/components/DetailRow";
import GroupCaption from "@/src/components/GroupCaption";
import ResultPanel from "@/src/components/ResultPanel";
import RowGroup from "@/src/components/RowGroup";
import { formatChange, formatNumber } from "@/src/lib/numbers";
import { getDeliveryStatus } from "@/src/surveys/surveyMass";
import { listComparisonLines } from "@/src/surveys/surveyResult";

/** `comparison` is null while a stage is incomplete, and has no difference without a delivery note. */
export function ReceivedPanel({ comparison, massBasis }) {
  return (
    <ResultPanel
      label={`Received, in ${massBasis}`}
      value={formatNumber(comparison?.receivedMassT, 3)}
      unit="t"
      caption={comparison?.bdnMassT ? describeOutcome(comparison) : "Not compared yet"}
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
