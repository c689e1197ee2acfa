import Banner from "@/src/components/Banner";
import { useCertificateReport } from "@/src/hooks/useReports";

import { useOpenTab } from "../navigation/useOpenTab";
import ReportPreview from "./ReportPreview";

export default function CertificatePdfScreen({ navigation }) {
  const reportQuery = useCertificateReport();
  const report = reportQuery.data;
  const isIncomplete = report && (!report.hasName || report.certificateCount === 0);
  return (
    <ReportPreview
      title="Certificate PDF"
      subtitle="Your profile and certificates"
      query={reportQuery}
      toolbar={isIncomplete ? <MissingDataBanner report={report} navigation={navigation} /> : null}
    />
  );
}

function MissingDataBanner({ report, navigation }) {
  const openTab = useOpenTab();
  if (!report.hasName) {
    return (
      <Banner
        tone="warning"
        message="Your name is not on this PDF yet."
        action={{
          label: "Fill in your profile",
          onPress: () => navigation.navigate("ProfileForm"),
        }}
      />
    );
  }
  return (
    <Banner
      message="You have no personal certificates to list yet."
      action={{ label: "Add them", onPress: () => openTab("Records", { section: "certificates" }) }}
    />
  );
}
