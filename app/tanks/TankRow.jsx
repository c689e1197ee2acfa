import { StyleSheet } from "react-native";

import AppText from "@/src/components/AppText";
import Inline from "@/src/components/Inline";
import LevelBar from "@/src/components/LevelBar";
import Stack from "@/src/components/Stack";
import StatusChip from "@/src/components/StatusChip";
import Touchable from "@/src/components/Touchable";
import { useInstantFormatter } from "@/src/hooks/useClock";
import { formatNumber, formatQuantity } from "@/src/lib/numbers";
import { BALANCE_FLAG_LABELS, formatCapacity, getBalanceStatus } from "@/src/lib/tankBalance";
import { joinDetails } from "@/src/lib/text";
import { SPACING } from "@/src/theme";

const STATUS_TONES = { belowZero: "danger", aboveCapacity: "danger", high: "warning" };
const EVENT_LABELS = {
  opening: "Entered",
  sounding: "Sounded",
  survey: "Surveyed",
  transfer: "Transfer",
  orb: "ORB entry",
};

/** A tank's balance with its level bar and any flag. `tank` comes from useTanks. */
export default function TankRow({ tank, onPress, onLongPress }) {
  const formatInstant = useInstantFormatter();
  const status = getBalanceStatus(tank);
  const tone = STATUS_TONES[status];
  const fraction = (tank.balanceM3 ?? 0) / tank.capacityM3;
  const eventText =
    status === "notSounded"
      ? "Not sounded"
      : `${EVENT_LABELS[tank.lastEventKind]} ${formatInstant(tank.lastEventAt)}`;

  return (
    <Touchable onPress={onPress} onLongPress={onLongPress} style={styles.row}>
      <Stack gap={tone ? "xs" : "none"}>
        <Inline gap="sm" align="flex-end">
          <Inline gap="xs" justify="space-between" wraps isFlexible>
            <AppText variant="rowTitle" style={styles.name}>
              {tank.name}
            </AppText>
            {tone ? (
              <StatusChip
                tone={tone}
                label={BALANCE_FLAG_LABELS[status] ?? formatQuantity(fraction * 100, "%", 0)}
              />
            ) : null}
          </Inline>
          <AppText variant="figureBold" color={tone}>
            {formatNumber(tank.balanceM3, 3)}
          </AppText>
        </Inline>
        <Inline gap="sm" align="flex-start">
          <AppText variant="secondary" style={styles.text}>
            {joinDetails([tank.ioppSection && `IOPP ${tank.ioppSection}`, eventText])}
          </AppText>
          <AppText variant="secondary">{`of ${formatCapacity(tank.capacityM3)}`}</AppText>
        </Inline>
      </Stack>
      <LevelBar fraction={fraction} color={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.sm, paddingHorizontal: 14, paddingVertical: SPACING.md },
  name: { flexShrink: 1 },
  text: { flex: 1 },
});
