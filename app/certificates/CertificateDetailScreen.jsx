import { useNavigation } from "@react-navigation/native";

import AppText from "@/src/components/AppText";
import Banner from "@/src/components/Banner";
import Button from "@/src/components/Button";
import DetailRow from "@/src/components/DetailRow";
import GroupCaption from "@/src/components/GroupCaption";
import QueryScreen from "@/src/components/QueryScreen";
import RowGroup from "@/src/components/RowGroup";
import ScrollBody from "@/src/components/ScrollBody";
import SegmentedControl from "@/src/components/SegmentedControl";
import StackScreen from "@/src/components/StackScreen";
import { useCertificate, useCertificateMutations } from "@/src/hooks/useCertificates";
import { useToday } from "@/src/hooks/useClock";
import { useReminderProblem, useReminders } from "@/src/hooks/useReminders";
import { useWriteGuard } from "@/src/hooks/useWriteGuard";
import { getCertificateCategory } from "@/src/lib/certificateCategories";
import { isSurveyOverdue, RENEWAL_STATUS_OPTIONS } from "@/src/lib/certificateStatus";
import { formatDay } from "@/src/lib/dates";
import { describeDelivery, describeLeadTime } from "@/src/lib/reminderPlan";

import OwnerReadOnlyBanner from "../records/OwnerReadOnlyBanner";
import CertificateScan from "./CertificateScan";
import ReminderBanner from "./ReminderBanner";
import { describeOwner, useCertificateActions } from "./useCertificateActions";
import ValidityPanel from "./ValidityPanel";

/** Route params: `{ certificateId }`. The certificate can belong to any vessel. */
export default function CertificateDetailScreen({ route }) {
  const certificateQuery = useCertificate(route.params.certificateId);
  return (
    <QueryScreen query={certificateQuery} title="Certificate">
      {(certificate) => <CertificateDetail certificate={certificate} />}
    </QueryScreen>
  );
}

function CertificateDetail({ certificate }) {
  const navigation = useNavigation();
  const { editCertificate, openCertificateActions } = useCertificateActions(
    certificate,
    navigation.goBack,
  );
  const { data: problem } = useReminderProblem();
  const { data: reminders } = useReminders();
  const reminder = reminders?.find(({ id }) => id === certificate.id);

  return (
    <StackScreen
      title={certificate.title}
      subtitle={describeOwner(certificate.vessel)}
      action={{
        icon: "ellipsis-horizontal",
        label: "Certificate actions",
        onPress: openCertificateActions,
      }}
      footer={<Button label="Edit certificate" onPress={editCertificate} />}
    >
      <ScrollBody>
        <OwnerReadOnlyBanner vesselId={certificate.vesselId} />
        <ValidityPanel certificate={certificate} />
        <OverdueSurveyBanner certificate={certificate} />
        <Particulars certificate={certificate} reminder={reminder} />
        {reminder && problem ? <ReminderBanner problem={problem} /> : null}
        {certificate.expires ? <RenewalControl certificate={certificate} /> : null}
        <GroupCaption title="Scan" />
        <CertificateScan certificate={certificate} />
      </ScrollBody>
    </StackScreen>
  );
}

function OverdueSurveyBanner({ certificate }) {
  const today = useToday();
  if (!isSurveyOverdue(certificate, today)) return null;
  return (
    <Banner
      tone="danger"
      title={`A survey was due by ${formatDay(certificate.nextSurveyDue)}.`}
      message="Once it is done, enter the date of the next one."
    />
  );
}

function Particulars({ certificate, reminder }) {
  const { title, number, issued, expires, nextSurveyDue, reminderOn, reminderDaysBefore } =
    certificate;
  const { label, reference } = getCertificateCategory(certificate.category);
  return (
    <RowGroup>
      {label === title ? null : <DetailRow label="Category" value={label} />}
      {reference ? <DetailRow label="Issued under" value={reference} /> : null}
      {number ? <DetailRow label="Number" value={number} isFigure /> : null}
      <DetailRow label="Issued" value={formatDay(issued)} />
      {expires ? <DetailRow label="Expires" value={formatDay(expires)} /> : null}
      {nextSurveyDue ? <DetailRow label="Next survey" value={formatDay(nextSurveyDue)} /> : null}
      {expires ? (
        <DetailRow
          label="Reminder"
          value={reminderOn ? describeLeadTime(reminderDaysBefore) : "Off"}
        />
      ) : null}
      {reminder?.isScheduled ? (
        <DetailRow label="Next reminder" value={describeDelivery(reminder)} />
      ) : null}
    </RowGroup>
  );
}

function RenewalControl({ certificate }) {
  const { setRenewalStatus } = useCertificateMutations();
  const guardWrite = useWriteGuard();
  return (
    <>
      <GroupCaption title="Renewal" />
      <SegmentedControl
        label="Renewal"
        options={RENEWAL_STATUS_OPTIONS}
        value={certificate.renewalStatus}
        onChange={guardWrite(
          (status) => setRenewalStatus(certificate.id, status),
          certificate.vessel,
        )}
      />
      <AppText variant="secondary">Once it is renewed, edit its dates and scan.</AppText>
    </>
  );
}
