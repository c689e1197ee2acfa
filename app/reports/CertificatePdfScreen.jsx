import Banner from "@/src/components/Banner";
import { useCertificateReport } from "@/src/hooks/useReports";

import ReportPreview from "./ReportPreview";

const NAME_PROMPT = {
  message: "Your name is not on this PDF yet.",
  actionLabel: "Fill in your profile",
  routeName: "ProfileForm",
};
const CERTIFICATE_PROMPT = {
  message: "You have no personal certificates to list yet.",
  actionLabel: "Add a certificate",
  routeName: "CertificateForm",
};

export default function CertificatePdfScreen({ navigation }) {
  const reportQuery = useCertificateReport();
  const prompt = reportQuery.data && findMissingDataPrompt(reportQuery.data);
  return (
    <ReportPreview
      title="Certificate PDF"
      subtitle="Your profile and certificates"
      query={reportQuery}
      toolbar={
        prompt && (
          <Banner
            message={prompt.message}
            action={{
              label: prompt.actionLabel,
              onPress: () => navigation.navigate(prompt.routeName),
            }}
          />
        )
      }
    />
  );
}

function findMissingDataPrompt({ hasName, certificateCount }) {
  if (!hasName) return NAME_PROMPT;
  return certificateCount === 0 ? CERTIFICATE_PROMPT : null;
}
