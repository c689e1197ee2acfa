import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";

import AppText from "@/src/components/AppText";
import Card from "@/src/components/Card";
import Icon from "@/src/components/Icon";
import Inline from "@/src/components/Inline";
import { useIsNarrowLayout } from "@/src/hooks/useIsNarrowLayout";
import { useWriteGuard } from "@/src/hooks/useWriteGuard";
import { SPACING } from "@/src/theme";

import { useOpenTab } from "../navigation/useOpenTab";

export default function Shortcuts() {
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const guardWrite = useWriteGuard();
  const minWidth = useIsNarrowLayout() ? "40%" : "22%";
  const shortcuts = [
    {
      label: "Soundings",
      icon: "analytics-outline",
      onPress: guardWrite(() => navigation.navigate("SoundingRound")),
    },
    {
      label: "Bunkers",
      icon: "speedometer-outline",
      onPress: () => navigation.navigate("BunkerCalculator"),
    },
    { label: "ORB", icon: "book-outline", onPress: () => openTab("Records", { section: "orb" }) },
    {
      label: "Handover",
      icon: "document-text-outline",
      onPress: () => navigation.navigate("Handover"),
    },
  ];

  return (
    <Inline gap="sm" align="stretch" wraps>
      {shortcuts.map(({ label, icon, onPress }) => (
        <Card
          key={label}
          hasPadding={false}
          onPress={onPress}
          style={[styles.shortcut, { minWidth }]}
        >
          <Icon name={icon} size={22} />
          <AppText variant="chip">{label}</AppText>
        </Card>
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  shortcut: {
    flexGrow: 1,
    alignItems: "center",
    gap: SPACING.xs,
    paddingVertical: 10,
  },
});
