import CardList from "@/src/components/CardList";
import EmptyState from "@/src/components/EmptyState";
import QueryContent from "@/src/components/QueryContent";
import { useCertificates } from "@/src/hooks/useCertificates";
import { useReminderProblem } from "@/src/hooks/useReminders";

import { buildCountedSection } from "./buildCountedSection";
import CertificateRow from "./CertificateRow";
import ReminderBanner from "./ReminderBanner";

/** Lists the certificates of `vesselId`, which can be null, and the personal ones. */
export default function CertificateList({ vesselId, onAdd }) {
  const certificatesQuery = useCertificates(vesselId);
  const { data: problem } = useReminderProblem();

  return (
    <QueryContent query={certificatesQuery}>
      {(certificates) => (
        <CardList
          header={problem ? <ReminderBanner problem={problem} /> : null}
          sections={[
            buildCountedSection(
              "Vessel",
              certificates.filter((certificate) => certificate.vessel),
            ),
            buildCountedSection(
              "Personal",
              certificates.filter((certificate) => !certificate.vessel),
            ),
          ]}
          renderRow={(certificate) => <CertificateRow certificate={certificate} />}
          emptyState={
            <EmptyState
              icon="ribbon-outline"
              title="Know before it expires"
              message="Enter each certificate's dates. Bedplate shows what is due and reminds you in time to renew."
              action={{ label: "Add a certificate", onPress: onAdd }}
            />
          }
        />
      )}
    </QueryContent>
  );
}
