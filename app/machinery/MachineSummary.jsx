import AppText from "@/src/components/AppText";
import Card from "@/src/components/Card";
import DetailRow from "@/src/components/DetailRow";
import ReadOnlyBanner from "@/src/components/ReadOnlyBanner";
import ResultPanel from "@/src/components/ResultPanel";
import RowGroup from "@/src/components/RowGroup";
import SectionHeading from "@/src/components/SectionHeading";
import { formatNumber, formatQuantity } from "@/src/lib/numbers";

export default function MachineSummary({ machine }) {
  const { make, model, serial, powerKw, rpm, runningHours, notes } = machine;
  const particulars = [
    { label: "Make", value: make },
    { label: "Model", value: model },
    { label: "Serial number", value: serial, isFigure: true },
    { label: "Rated power", value: powerKw && formatQuantity(powerKw, "kW"), isFigure: true },
    { label: "Rated speed", value: rpm && formatQuantity(rpm, "rpm"), isFigure: true },
  ].filter(({ value }) => value);

  return (
    <>
      <ReadOnlyBanner />
      {runningHours === null ? null : (
        <ResultPanel label="Running hours" value={formatNumber(runningHours)} unit="h" />
      )}
      {particulars.length > 0 ? (
        <RowGroup>
          {particulars.map((particular) => (
            <DetailRow key={particular.label} {...particular} />
          ))}
        </RowGroup>
      ) : null}
      {notes ? (
        <Card>
          <AppText variant="caption">Notes</AppText>
          <AppText selectable>{notes}</AppText>
        </Card>
      ) : null}
      <SectionHeading title="Log history" />
    </>
  );
}
