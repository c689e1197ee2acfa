import { StyleSheet } from "react-native";

import AppText from "@/src/components/AppText";
import Inline from "@/src/components/Inline";
import LevelBar from "@/src/components/LevelBar";
import RowGroup from "@/src/components/RowGroup";
import Stack from "@/src/components/Stack";
import { formatNumber, formatQuantity } from "@/src/lib/numbers";
import { formatCapacity, isBalanceFlagged } from "@/src/lib/tankBalance";
import { SPACING } from "@/src/theme";

/** Both tanks of a `transfer` from evaluateTransfer, before and after. */
export default function TransferBalances({ transfer }) {
  return (
    <RowGroup>
      <BalanceChange {...transfer.source} />
      <BalanceChange {...transfer.destination} />
    </RowGroup>
  );
}

function BalanceChange({ tank, beforeM3, afterM3 }) {
  const isSounded = beforeM3 !== null;
  const tone = isBalanceFlagged({ ...tank, balanceM3: afterM3 }) ? "danger" : undefined;
  const fraction = afterM3 / tank.capacityM3;
  return (
    <Stack accessible gap="sm" style={styles.row}>
      <Inline justify="space-between" gap="xs" wraps>
        <AppText variant="rowTitle" style={styles.name}>
          {tank.name}
        </AppText>
        {isSounded ? (
          <AppText variant="figure" color={tone}>
            {`${formatNumber(beforeM3, 3)} → ${formatQuantity(afterM3, "m³", 3)}`}
          </AppText>
        ) : null}
      </Inline>
      {isSounded ? <LevelBar fraction={fraction} color={tone} /> : null}
      <AppText variant="secondary">
        {isSounded
          ? `${formatQuantity(100 * fraction, "%", 0)} of ${formatCapacity(tank.capacityM3)} after the transfer`
          : "Not sounded, so its balance is unknown."}
      </AppText>
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 14, paddingVertical: SPACING.md },
  name: { flexShrink: 1 },
});
