import StatusChip from "@/src/components/StatusChip";
import { useToday } from "@/src/hooks/useClock";
import {
  CERTIFICATE_STATUSES,
  getCertificateStatus,
  isSurveyOverdue,
} from "@/src/lib/certificateStatus";

export default function CertificateChips({ certificate }) {
  const today = useToday();
  return (
    <>
      <StatusChip {...CERTIFICATE_STATUSES[getCertificateStatus(certificate, today)]} />
      {isSurveyOverdue(certificate, today) ? (
        <StatusChip label="Survey overdue" tone="danger" />
      ) : null}
    </>
  );
}
