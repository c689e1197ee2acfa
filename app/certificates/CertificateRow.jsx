import { useNavigation } from "@react-navigation/native";
import { StyleSheet, useWindowDimensions } from "react-native";

import ListRow from "@/src/components/ListRow";
import Stack from "@/src/components/Stack";
import { useFontScale } from "@/src/contexts/ThemeContext";
import { useToday } from "@/src/hooks/useClock";
import { getCertificateCategory } from "@/src/lib/certificateCategories";
import { describeExpiry, describeRenewal } from "@/src/lib/certificateStatus";

import CertificateChips from "./CertificateChips";
import { useCertificateActions } from "./useCertificateActions";

/** Below this width, divided by the font scale, the title needs the icon's space. */
const ICON_MIN_WINDOW_WIDTH = 350;

export default function CertificateRow({ certificate }) {
  const navigation = useNavigation();
  const today = useToday();
  const { width } = useWindowDimensions();
  const fontScale = useFontScale();
  const { openCertificateActions } = useCertificateActions(certificate);
  const hasIcon = width / fontScale >= ICON_MIN_WINDOW_WIDTH;

  return (
    <ListRow
      icon={hasIcon ? getCertificateCategory(certificate.category).icon : undefined}
      title={certificate.title}
      titleLineCount={3}
      subtitle={buildSubtitle(certificate, today)}
      trailing={
        <Stack gap="xs" style={styles.chips}>
          <CertificateChips certificate={certificate} />
        </Stack>
      }
      onPress={() => navigation.navigate("CertificateDetail", { certificateId: certificate.id })}
      onLongPress={openCertificateActions}
    />
  );
}

function buildSubtitle(certificate, today) {
  return [describeExpiry(certificate, today), describeRenewal(certificate)]
    .filter(Boolean)
    .join("\n");
}

const styles = StyleSheet.create({ chips: { alignItems: "flex-end" } });
