import { Image, StyleSheet } from "react-native";

import AppText from "@/src/components/AppText";
import Card from "@/src/components/Card";
import IconTile from "@/src/components/IconTile";
import Inline from "@/src/components/Inline";
import ScrollBody from "@/src/components/ScrollBody";
import Stack from "@/src/components/Stack";
import StackScreen from "@/src/components/StackScreen";
import { useAdapters } from "@/src/contexts/AdaptersContext";
import { PRIVACY_NOTICE, VERIFICATION_NOTICE } from "@/src/lib/notices";
import { SPACING } from "@/src/theme";

import LegalLinks from "../plans/LegalLinks";

const BACKUP_NOTICE =
  "Bedplate is left out of your phone's cloud backup. Make a backup file on the Me tab and keep it somewhere else, or a lost phone takes your records with it.";

export default function AboutScreen() {
  const { appVersion } = useAdapters();
  return (
    <StackScreen title="About">
      <ScrollBody>
        <Stack gap="xs" style={styles.identity}>
          <Image aria-hidden source={require("../../assets/icon.png")} style={styles.icon} />
          <AppText variant="heading">Bedplate</AppText>
          <AppText variant="secondary">{`Version ${appVersion}`}</AppText>
        </Stack>
        <Notice
          icon="shield-checkmark-outline"
          title="Verify before you sign"
          text={VERIFICATION_NOTICE}
        />
        <Notice icon="lock-closed-outline" title="Privacy" text={PRIVACY_NOTICE} />
        <Notice icon="archive-outline" title="Keep a copy" text={BACKUP_NOTICE} />
        <LegalLinks />
      </ScrollBody>
    </StackScreen>
  );
}

function Notice({ icon, title, text }) {
  return (
    <Card>
      <Inline>
        <IconTile icon={icon} tone="accent" />
        <AppText variant="section" role="heading" style={styles.title}>
          {title}
        </AppText>
      </Inline>
      <AppText color="secondaryText">{text}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: "center", paddingVertical: SPACING.md },
  icon: { width: 72, height: 72, marginBottom: SPACING.sm, borderRadius: 16 },
  title: { flex: 1 },
});
