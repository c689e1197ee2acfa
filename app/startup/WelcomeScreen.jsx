import { Image, StyleSheet } from "react-native";

import AppText from "@/src/components/AppText";
import Banner from "@/src/components/Banner";
import Button from "@/src/components/Button";
import Inline from "@/src/components/Inline";
import ListRow from "@/src/components/ListRow";
import RowGroup from "@/src/components/RowGroup";
import ScreenFrame from "@/src/components/ScreenFrame";
import ScrollBody from "@/src/components/ScrollBody";
import Stack from "@/src/components/Stack";
import TextButton from "@/src/components/TextButton";
import { useSetSetting } from "@/src/hooks/useSettings";
import { PRIVACY_NOTICE, VERIFICATION_NOTICE } from "@/src/lib/notices";
import { SPACING } from "@/src/theme";

const APP_ICON = require("../../assets/icon.png");

const FEATURES = [
  {
    icon: "speedometer-outline",
    title: "From sounding to tonnes",
    subtitle: "Your ship's own tank tables, with the working shown for every figure.",
  },
  {
    icon: "construct-outline",
    title: "The day's work, on record",
    subtitle: "Work lists, logbook, certificates, handover notes and Oil Record Book drafts.",
  },
  { icon: "lock-closed-outline", title: "No signal needed", subtitle: PRIVACY_NOTICE },
];

export default function WelcomeScreen({ navigation }) {
  const setSetting = useSetSetting();
  const footer = (
    <Stack gap="xs" isFlexible>
      <Button label="Add your vessel" onPress={() => navigation.navigate("VesselForm")} />
      <Inline justify="space-around" gap="none" wraps>
        <TextButton label="Look around first" onPress={() => setSetting("hasSeenWelcome", true)} />
        <TextButton label="Restore or import" onPress={() => navigation.navigate("Restore")} />
      </Inline>
    </Stack>
  );

  return (
    <ScreenFrame footer={footer}>
      <ScrollBody>
        <Stack gap="sm" style={styles.introduction}>
          <Image aria-hidden source={APP_ICON} style={styles.icon} />
          <AppText variant="tabTitle" role="heading">
            Welcome to Bedplate
          </AppText>
          <AppText color="secondaryText">
            The marine engineer&apos;s workspace, from joining to handover.
          </AppText>
        </Stack>
        <RowGroup>
          {FEATURES.map((feature) => (
            <ListRow key={feature.title} {...feature} />
          ))}
        </RowGroup>
        <Banner icon="shield-checkmark-outline" message={VERIFICATION_NOTICE} />
      </ScrollBody>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingTop: 2 * SPACING.xxl, paddingBottom: SPACING.md },
  icon: { width: 72, height: 72, marginBottom: SPACING.md, borderRadius: SPACING.lg },
});
