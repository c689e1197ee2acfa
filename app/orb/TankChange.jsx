import { StyleSheet } from "react-native";

import AppText from "@/src/components/AppText";
import Inline from "@/src/components/Inline";
import LevelBar from "@/src/components/LevelBar";
import Stack from "@/src/components/Stack";
import StatusChip from "@/src/components/StatusChip";
import { formatNumber } from "@/src/lib/numbers";
import { BALANCE_FLAG_LABELS } from "@/src/lib/tankBalance";
import { formatVolume } from "@/src/orb/wording";
import { SPACING } from "@/src/theme";

/** A tank's content before and after an entry. An unknown content is null. */
export default function TankChange({ change: { name, capacityM3, beforeM3, afterM3 } }) {
  const tone = afterM3 < 0 || afterM3 > capacityM3 ? "danger" : undefined;
  const flagLabel = afterM3 < 0 ? BALANCE_FLAG_LABELS.belowZero : BALANCE_FLAG_LABELS.aboveCapacity;
  const beforeText = beforeM3 === null ? "" : `${formatNumber(beforeM3, 3)} → `;
  return (
    <Stack accessible gap="sm">
      <Inline justify="space-between" gap="xs" wraps>
        <AppText variant="rowTitle" style={styles.name}>
          {name}
        </AppText>
        <Inline gap="sm" wraps style={styles.figures}>
          {tone ? <StatusChip tone={tone} label={flagLabel} /> : null}
          <AppText variant="figureSmall" color={tone}>
            {afterM3 === null ? "Needs a sounding" : beforeText + formatVolume(afterM3)}
          </AppText>
        </Inline>
      </Inline>
      <LevelBar fraction={(afterM3 ?? 0) / capacityM3} color={tone} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  name: { flexShrink: 1, paddingRight: SPACING.md },
  figures: { flexShrink: 1 },
});
