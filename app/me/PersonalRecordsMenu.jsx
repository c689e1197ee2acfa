import { useNavigation } from "@react-navigation/native";

import GroupCaption from "@/src/components/GroupCaption";
import IconTile from "@/src/components/IconTile";
import ListRow from "@/src/components/ListRow";
import RowGroup from "@/src/components/RowGroup";
import { useCertificates } from "@/src/hooks/useCertificates";
import { useToday } from "@/src/hooks/useClock";
import { countUrgentCertificates } from "@/src/lib/certificateStatus";
import { NO_BREAK_SPACE } from "@/src/lib/numbers";
import { joinDetails } from "@/src/lib/text";

export default function PersonalRecordsMenu() {
  const navigation = useNavigation();
  const today = useToday();
  const { data: certificates = [] } = useCertificates(null);
  const urgentCounts = countUrgentCertificates(certificates, today);
  const summary = joinDetails([
    certificates.length > 0 && `${certificates.length} saved`,
    ...urgentCounts.map(({ count, label }) => `${count}${NO_BREAK_SPACE}${label.toLowerCase()}`),
  ]);

  return (
    <>
      <GroupCaption title="My records" />
      <RowGroup>
        <ListRow
          leading={<IconTile icon="ribbon-outline" tone={urgentCounts[0]?.tone} />}
          title="Personal certificates"
          subtitle={summary || "Competency and training"}
          onPress={() => navigation.navigate("PersonalCertificates")}
        />
        <ListRow
          icon="folder-open-outline"
          title="Personal documents"
          subtitle="Papers that stay with you"
          onPress={() => navigation.navigate("PersonalDocuments")}
        />
        <ListRow
          icon="document-text-outline"
          title="Certificate PDF"
          subtitle="Your profile and certificates"
          onPress={() => navigation.navigate("CertificatePdf")}
        />
      </RowGroup>
    </>
  );
}
