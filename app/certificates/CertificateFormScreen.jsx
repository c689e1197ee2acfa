import { useNavigation } from "@react-navigation/native";
import { useWatch } from "react-hook-form";

import Button from "@/src/components/Button";
import DateField from "@/src/components/fields/DateField";
import SelectField from "@/src/components/fields/SelectField";
import TextField from "@/src/components/fields/TextField";
import FormScreen from "@/src/components/FormScreen";
import QueryScreen from "@/src/components/QueryScreen";
import { showToast } from "@/src/components/toast";
import { useCertificate, useCertificateMutations } from "@/src/hooks/useCertificates";
import { useRecordForm } from "@/src/hooks/useRecordForm";
import { useDefaultReminderDays, useRequestReminderPermission } from "@/src/hooks/useReminders";
import { useActiveVessel } from "@/src/hooks/useVessels";
import {
  PERSONAL_CERTIFICATE_CATEGORIES,
  suggestTitle,
  VESSEL_CERTIFICATE_CATEGORIES,
} from "@/src/lib/certificateCategories";
import { certificateSchema } from "@/src/lib/certificateSchema";
import { formatFieldText } from "@/src/lib/numbers";

import ExpiryFields from "./ExpiryFields";
import ScanField from "./ScanField";
import { describeOwner } from "./useCertificateActions";

const PERSONAL_OPTIONS = PERSONAL_CERTIFICATE_CATEGORIES.map(buildCategoryOption);
const VESSEL_OPTIONS = VESSEL_CERTIFICATE_CATEGORIES.map(buildCategoryOption);

/**
 * Route params: `{ certificateId }` to edit a certificate, `{ isForVessel: true }` to add one to the
 * active vessel, or none to add a personal one.
 */
export default function CertificateFormScreen({ route }) {
  const { certificateId, isForVessel } = route.params ?? {};
  if (certificateId) return <SavedCertificateForm certificateId={certificateId} />;
  return <NewCertificateForm isForVessel={isForVessel} />;
}

function SavedCertificateForm({ certificateId }) {
  const certificateQuery = useCertificate(certificateId);
  return (
    <QueryScreen query={certificateQuery} title="Edit certificate">
      {(certificate) => <CertificateForm certificate={certificate} />}
    </QueryScreen>
  );
}

function NewCertificateForm({ isForVessel }) {
  const activeVessel = useActiveVessel();
  const defaultDaysQuery = useDefaultReminderDays();
  const vessel = isForVessel ? activeVessel : null;
  return (
    <QueryScreen query={defaultDaysQuery} title="New certificate">
      {(reminderDaysBefore) => <CertificateForm certificate={{ vessel, reminderDaysBefore }} />}
    </QueryScreen>
  );
}

/** A `certificate` without an `id` is new. */
function CertificateForm({ certificate }) {
  const navigation = useNavigation();
  const { createCertificate, updateCertificate } = useCertificateMutations();
  const requestPermission = useRequestReminderPermission();
  const { id, vessel } = certificate;
  const vesselId = vessel?.id ?? null;
  const form = useRecordForm({
    schema: certificateSchema,
    defaultValues: buildFormValues(certificate),
    onSubmit: async (values) => {
      await (id ? updateCertificate(id, values) : createCertificate(vesselId, values));
      if (values.expires && values.reminderOn) await requestPermission();
      showToast("Certificate saved.");
      navigation.goBack();
    },
  });
  const { control, getValues, setValue, trigger, submitForm } = form;
  const category = useWatch({ control, name: "category" });

  function fillTitle(nextCategory) {
    const title = getValues("title").trim();
    if (title !== "" && title !== suggestTitle(category)) return;
    const nextTitle = suggestTitle(nextCategory);
    setValue("title", nextTitle, { shouldValidate: nextTitle !== "" });
  }

  return (
    <FormScreen
      title={id ? "Edit certificate" : "New certificate"}
      subtitle={describeOwner(vessel)}
      footer={<Button label="Save certificate" onPress={submitForm} />}
    >
      <SelectField
        control={control}
        name="category"
        label="Category"
        options={vessel ? VESSEL_OPTIONS : PERSONAL_OPTIONS}
        onSelect={fillTitle}
      />
      <TextField control={control} name="title" label="Title" />
      <TextField
        control={control}
        name="number"
        label="Number"
        placeholder="Optional"
        autoCapitalize="characters"
        autoCorrect={false}
        isLast
      />
      <DateField
        control={control}
        name="issued"
        label="Issued"
        onSelect={() => trigger(["expires", "nextSurveyDue"])}
      />
      <ExpiryFields form={form} savedExpiry={certificate.expires} />
      {vessel ? (
        <DateField
          control={control}
          name="nextSurveyDue"
          label="Next survey due"
          placeholder="None"
          hint="The last day of the annual or intermediate survey window."
          isClearable
        />
      ) : null}
      <ScanField control={control} vesselId={vesselId} />
    </FormScreen>
  );
}

function buildCategoryOption({ value, label, reference }) {
  return { value, label, detail: reference };
}

function buildFormValues(certificate) {
  return {
    category: certificate.category ?? null,
    title: certificate.title ?? "",
    number: certificate.number ?? "",
    issued: certificate.issued ?? null,
    expires: certificate.expires ?? null,
    nextSurveyDue: certificate.nextSurveyDue ?? null,
    renewalStatus: certificate.renewalStatus ?? "notStarted",
    reminderOn: certificate.reminderOn ?? true,
    reminderDaysBefore: formatFieldText(certificate.reminderDaysBefore),
    documentId: certificate.documentId ?? null,
    scanFile: null,
  };
}
