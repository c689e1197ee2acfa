import { StyleSheet, View } from "react-native";

import AppText from "@/src/components/AppText";
import Icon from "@/src/components/Icon";
import IconButton from "@/src/components/IconButton";
import Inline from "@/src/components/Inline";
import ReadOnlyBanner from "@/src/components/ReadOnlyBanner";
import ScreenFrame from "@/src/components/ScreenFrame";
import Stack from "@/src/components/Stack";
import Touchable from "@/src/components/Touchable";
import { useSheets } from "@/src/hooks/useSheets";
import { useActiveVessel } from "@/src/hooks/useVessels";
import { SPACING } from "@/src/theme";

import VesselSelector from "../vessels/VesselSelector";

/**
 * A tab's root screen: the active vessel selector above `title`, header `actions` (IconButton props;
 * falsy entries are skipped) and a fixed `toolbar`. `children` do their own scrolling, and mount
 * again when the active vessel changes, so no state carries over between vessels.
 */
export default function TabScreen({ title, actions = [], toolbar, children }) {
  const vessel = useActiveVessel();
  const { openSheet } = useSheets();
  const vesselName = vessel?.name ?? "No vessel";

  function openVesselSelector() {
    openSheet({
      title: "Active vessel",
      renderContent: (closeSheet) => <VesselSelector onClose={closeSheet} />,
    });
  }

  return (
    <ScreenFrame hasTabBar>
      <Stack style={styles.header}>
        <Inline gap="sm">
          <Touchable
            label={`${title}, ${vesselName}. Change vessel`}
            onPress={openVesselSelector}
            style={styles.flexible}
          >
            <Inline gap="xs">
              <AppText variant="caption" color="accent" numberOfLines={1} style={styles.vesselName}>
                {vesselName}
              </AppText>
              <Icon name="chevron-down" size={14} color="accent" />
            </Inline>
            <AppText variant="tabTitle">{title}</AppText>
          </Touchable>
          {actions.filter(Boolean).map((action) => (
            <IconButton key={action.label} variant="outlined" {...action} />
          ))}
        </Inline>
        {toolbar}
        <ReadOnlyBanner />
      </Stack>
      <View key={vessel?.id} style={styles.flexible}>
        {children}
      </View>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  flexible: { flex: 1 },
  vesselName: { flexShrink: 1 },
});
