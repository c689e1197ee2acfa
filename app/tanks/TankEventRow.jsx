import { describeHeel, describeTrim } from "@/src/calibration/tankReading";
import AppText from "@/src/components/AppText";
import ListRow from "@/src/components/ListRow";
import { useInstantFormatter } from "@/src/hooks/useClock";
import { useDeleteAction } from "@/src/hooks/useDeleteAction";
import { useSheets } from "@/src/hooks/useSheets";
import { useTankMutations } from "@/src/hooks/useTanks";
import { formatChange, formatQuantity } from "@/src/lib/numbers";
import { capitalizeText, joinDetails } from "@/src/lib/text";

const EVENT_ICONS = {
  opening: "flag-outline",
  sounding: "analytics-outline",
  survey: "clipboard-outline",
  transfer: "swap-horizontal-outline",
  orb: "book-outline",
};
const DELETABLE_KINDS = ["opening", "sounding"];

export default function TankEventRow({ event }) {
  const formatInstant = useInstantFormatter();
  const { openActions } = useSheets();
  const { deleteSounding } = useTankMutations();
  const buildDeleteAction = useDeleteAction();
  const formatVolume = event.isMeasurement ? formatQuantity : formatChange;
  const timeText = capitalizeText(formatInstant(event.occurredAt));

  function openEventActions() {
    const { trimM, heelDeg } = event.reading ?? {};
    openActions({
      title: `${event.description}: ${formatVolume(event.volumeM3, "m³", 3)}`,
      subtitle: joinDetails([
        timeText,
        trimM && describeTrim(trimM),
        heelDeg && describeHeel(heelDeg),
      ]),
      actions: [
        buildDeleteAction({
          noun: "reading",
          message: "The balance will follow the tank's remaining history.",
          onDelete: () => deleteSounding(event.id),
        }),
      ],
    });
  }

  return (
    <ListRow
      icon={EVENT_ICONS[event.kind]}
      title={event.description}
      subtitle={timeText}
      trailing={<AppText variant="figure">{formatVolume(event.volumeM3, null, 3)}</AppText>}
      onOpenActions={DELETABLE_KINDS.includes(event.kind) ? openEventActions : undefined}
    />
  );
}
