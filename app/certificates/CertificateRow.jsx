import { useNavigation } from "@react-navigation/native";
import { StyleSheet, useWindowDimensions } from "react-native";

import AppText from "@/src/components/AppText";
import Inline from "@/src/components/Inline";
import ListRow from "@/src/components/ListRow";
import Stack from "@/src/components/Stack";
import Touchable from "@/src/components/Touchable";
import { useFontScale } from "@/src/contexts/ThemeContext";
import { useToday } from "@/src/hooks/useClock";
import { useIsNarrowLayout } from "@/src/hooks/useIsNarrowLayout";
import { getCertificateCategory } from "@/src/lib/certificateCategories";
import { describeExpiry, describeRenewal } from "@/src/lib/certificateStatus";
import { SPACING } from "@/src/theme";

import CertificateChips from "./CertificateChips";
import { useCertificateActions } from "./useCertificateActions";

/** Below this width, divided by the font scale, the title needs the icon's space. */
const ICON_MIN_WINDOW_WIDTH = 350;

export default function CertificateRow({ certificate }) {
  const navigation = useNavigation();
  const today = useToday();
  const { width } = useWindowDimensions();
  const fontScale = useFontScale();
  const isNarrow = useIsNarrowLayout();
  const { openCertificateActions } = useCertificateActions(certificate);
  const hasIcon = width / fontScale >= ICON_MIN_WINDOW_WIDTH;
  const subtitle = buildSubtitle(certificate, today);

  function openCertificate() {
    navigation.navigate("CertificateDetail", { certificateId: certificate.id });
  }

  if (isNarrow) {
    return (
      <Touchable
        onPress={openCertificate}
        onLongPress={openCertificateActions}
        style={styles.narrowRow}
      >
        <Stack gap="none">
          <AppText variant="rowTitle">{certificate.title}</AppText>
          <AppText variant="secondary">{subtitle}</AppText>
        </Stack>
        <Inline gap="sm" wraps>
          <CertificateChips certificate={certificate} />
        </Inline>
      </Touchable>
    );
  }
  return (
    <ListRow
      icon={hasIcon ? getCertificateCategory(certificate.category).icon : undefined}
      title={certificate.title}
      subtitle={subtitle}
      trailing={
        <Stack gap="xs" style={styles.chips}>
          <CertificateChips certificate={certificate} />
        </Stack>
      }
      onPress={openCertificate}
      onLongPress={openCertificateActions}
    />
  );
}

function buildSubtitle(certificate, today) {
  return [describeExpiry(certificate, today), describeRenewal(certificate)]
    .filter(Boolean)
    .join("\n");
}

const styles = StyleSheet.create({
  chips: { alignItems: "flex-end" },
  narrowRow: { gap: SPACING.sm, paddingHorizontal: 14, paddingVertical: SPACING.md },
});
