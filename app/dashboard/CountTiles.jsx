import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";

import AppText from "@/src/components/AppText";
import Card from "@/src/components/Card";
import Icon from "@/src/components/Icon";
import Inline from "@/src/components/Inline";
import Stack from "@/src/components/Stack";
import { useIsNarrowLayout } from "@/src/hooks/useIsNarrowLayout";
import { getBalanceStatus, isBalanceFlagged } from "@/src/lib/tankBalance";
import { SPACING } from "@/src/theme";

import { useOpenTab } from "../navigation/useOpenTab";

export default function CountTiles({ counts, tanks }) {
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const {
    machineryCount,
    openTaskCount,
    startedTaskCount,
    expiringCertificateCount,
    expiredCertificateCount,
  } = counts;
  const certificateNotes = [
    { text: "within 30 days", color: expiringCertificateCount > 0 ? "warning" : undefined },
    expiredCertificateCount > 0 && { text: `${expiredCertificateCount} expired`, color: "danger" },
  ];

  return (
    <Inline align="stretch" wraps>
      <CountTile
        label="Machinery"
        icon="cog-outline"
        count={machineryCount}
        notes={[{ text: machineryCount === 1 ? "item" : "items" }]}
        onPress={() => navigation.navigate("MachineryList")}
      />
      <CountTile
        label="Tanks"
        icon="water-outline"
        count={tanks.length}
        notes={buildTankNotes(tanks)}
        onPress={() => navigation.navigate("TankList")}
      />
      <CountTile
        label="Open tasks"
        icon="construct-outline"
        count={openTaskCount}
        notes={[startedTaskCount > 0 && { text: `${startedTaskCount} started` }]}
        onPress={() => openTab("Work", { section: "workLists" })}
      />
      <CountTile
        label="Certificates"
        icon="ribbon-outline"
        count={expiringCertificateCount}
        notes={certificateNotes}
        onPress={() => openTab("Records", { section: "certificates" })}
      />
    </Inline>
  );
}

function CountTile({ label, icon, count, notes, onPress }) {
  const flexBasis = useIsNarrowLayout() ? "100%" : "40%";
  return (
    <Card onPress={onPress} style={[styles.tile, { flexBasis }]}>
      <Inline justify="space-between" gap="none">
        <AppText variant="caption" style={styles.label}>
          {label}
        </AppText>
        <Icon name={icon} size={16} color="captionText" />
      </Inline>
      <Inline gap="sm">
        <AppText variant="figureLarge">{count}</AppText>
        <Stack gap="none" isFlexible>
          {notes.filter(Boolean).map(({ text, color }) => (
            <AppText key={text} variant="secondary" color={color}>
              {text}
            </AppText>
          ))}
        </Stack>
      </Inline>
    </Card>
  );
}

function buildTankNotes(tanks) {
  const flaggedCount = tanks.filter(isBalanceFlagged).length;
  const highCount = tanks.filter((tank) => getBalanceStatus(tank) === "high").length;
  return [
    flaggedCount > 0 && { text: `${flaggedCount} to check`, color: "danger" },
    highCount > 0 && { text: `${highCount} high`, color: "warning" },
  ];
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: SPACING.xs, padding: SPACING.md },
  label: { flexShrink: 1, letterSpacing: 0.6 },
});
