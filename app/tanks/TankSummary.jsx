import { useNavigation } from "@react-navigation/native";

import { describeHeel, describeTrim } from "@/src/calibration/tankReading";
import Banner from "@/src/components/Banner";
import Card from "@/src/components/Card";
import DetailRow from "@/src/components/DetailRow";
import ReadOnlyBanner from "@/src/components/ReadOnlyBanner";
import ResultPanel from "@/src/components/ResultPanel";
import RowGroup from "@/src/components/RowGroup";
import SectionHeading from "@/src/components/SectionHeading";
import { useInstantFormatter } from "@/src/hooks/useClock";
import { formatNumber, formatQuantity } from "@/src/lib/numbers";
import { formatCapacity, getBalanceStatus } from "@/src/lib/tankBalance";
import { joinDetails } from "@/src/lib/text";

import CalibrationCurve from "./CalibrationCurve";
import TankGauge from "./TankGauge";

const FLAG_TITLES = {
  belowZero: "The balance is below 0.",
  aboveCapacity: "The balance is above capacity.",
};

/** Everything on a tank's screen above its history. */
export default function TankSummary({ tank, lastEvent }) {
  const navigation = useNavigation();
  const flagTitle = FLAG_TITLES[getBalanceStatus(tank)];
  const lastLevelCm = lastEvent?.reading?.levelCm;
  return (
    <>
      <ReadOnlyBanner />
      <BalancePanel tank={tank} />
      {flagTitle ? (
        <Banner
          tone="danger"
          title={flagTitle}
          message="Check the latest entries, or record a sounding."
        />
      ) : null}
      {tank.calibrationRowCount > 0 ? (
        <Card>
          <SectionHeading
            variant="caption"
            title={`Calibration · ${formatQuantity(tank.calibrationRowCount, "rows")}`}
            action={{
              label: "View table",
              onPress: () => navigation.navigate("SoundingTable", { tankId: tank.id }),
            }}
          />
          <CalibrationCurve
            calibration={tank.calibration}
            marker={
              lastLevelCm === undefined
                ? null
                : { levelCm: lastLevelCm, volumeM3: lastEvent.volumeM3 }
            }
          />
        </Card>
      ) : null}
      <TankParticulars tank={tank} />
      <SectionHeading title="History" />
    </>
  );
}

function BalancePanel({ tank }) {
  const formatInstant = useInstantFormatter();
  const capacityText = formatCapacity(tank.capacityM3);
  if (tank.balanceM3 === null) {
    return (
      <ResultPanel
        label="Balance"
        value="Not sounded"
        caption={`Capacity ${capacityText}`}
        aside={<TankGauge fraction={0} />}
      />
    );
  }
  const fraction = tank.balanceM3 / tank.capacityM3;
  return (
    <ResultPanel
      label="Balance"
      value={formatNumber(tank.balanceM3, 3)}
      unit="m³"
      caption={`${formatQuantity(fraction * 100, "%", 0)} of ${capacityText} · ${formatInstant(tank.lastEventAt)}`}
      aside={<TankGauge fraction={fraction} />}
    />
  );
}

function TankParticulars({ tank }) {
  const { referenceHeightCm, trimTable, heelTable } = tank;
  const ioppText = joinDetails([tank.ioppSection && `Section ${tank.ioppSection}`, tank.ioppRef]);
  const rows = [
    tank.calibrationRowCount === 0 && { label: "Gauging", value: "No sounding table" },
    referenceHeightCm && {
      label: "Reference height",
      value: formatQuantity(referenceHeightCm, "cm"),
    },
    trimTable && { label: "Trim columns", value: describeSpan(trimTable.trimsM, describeTrim) },
    heelTable && { label: "Heel columns", value: describeSpan(heelTable.heelsDeg, describeHeel) },
    ioppText && { label: "IOPP Supplement", value: ioppText },
  ].filter(Boolean);
  if (rows.length === 0) return null;
  return (
    <RowGroup>
      {rows.map((row) => (
        <DetailRow key={row.label} {...row} />
      ))}
    </RowGroup>
  );
}

function describeSpan(values, describeValue) {
  return `${describeValue(values[0])} to ${describeValue(values.at(-1))}`;
}
