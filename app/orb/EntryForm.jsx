import { useNavigation } from "@react-navigation/native";
import { memo, useCallback, useMemo, useState } from "react";
import { Keyboard } from "react-native";

import Button from "@/src/components/Button";
import FormScreen from "@/src/components/FormScreen";
import { hideToast, showToast } from "@/src/components/toast";
import { useOrbMutations, useOrbPreview } from "@/src/hooks/useOrb";
import { useRecordForm } from "@/src/hooks/useRecordForm";
import { entrySchema } from "@/src/orb/entrySchema";
import { InvalidEntryError } from "@/src/orb/saveErrors";

import EntryFields from "./EntryFields";
import EntryReview from "./EntryReview";
import StepBar, { describeStep } from "./StepBar";

const MemoizedEntryFields = memo(EntryFields);

/** The details step and the review step of a new draft, or of the draft `entryId`. */
export default function EntryForm({ defaultValues, ...fieldProps }) {
  const { vesselId, entryId, operation } = fieldProps;
  const navigation = useNavigation();
  const previewEntry = useOrbPreview();
  const { createEntry, updateEntry } = useOrbMutations();
  const [preview, setPreview] = useState(null);
  const closeReview = useCallback(() => setPreview(null), []);
  const form = useRecordForm({ schema: entrySchema, defaultValues, onSubmit: openReview });
  // `form` changes with its dirty state, which would render every field on the first keystroke.
  const { control, getValues, setValue, clearErrors } = form;
  const formMethods = useMemo(
    () => ({ control, getValues, setValue, clearErrors }),
    [control, getValues, setValue, clearErrors],
  );

  async function openReview(input) {
    setPreview(await previewEntry(vesselId, input, entryId));
    Keyboard.dismiss();
    hideToast();
  }

  async function submitDetails() {
    try {
      await form.submitForm();
    } catch (error) {
      if (!(error instanceof InvalidEntryError)) throw error;
      showEntryErrors(error.fieldErrors);
    }
  }

  /** These errors span fields, so a change to any field clears them until the next review. */
  function showEntryErrors(fieldErrors) {
    Object.entries(fieldErrors).forEach(([name, message], index) =>
      form.setError(name, { message }, { shouldFocus: index === 0 }),
    );
    const subscription = form.watch(() => {
      subscription.unsubscribe();
      clearErrors(Object.keys(fieldErrors));
    });
    showToast("Check the fields marked in red.", { tone: "danger" });
  }

  async function saveDraft(options) {
    const { input } = preview.entry;
    await (entryId ? updateEntry(entryId, input, options) : createEntry(vesselId, input, options));
    showToast("Draft saved.");
    // The operation list is the first step of this flow, so it closes with the form.
    const previousRoute = navigation.getState().routes.at(-2);
    navigation.pop(previousRoute.name === "OrbOperationList" ? 2 : 1);
  }

  function convertToMissedEntry() {
    form.setValue("isMissed", true, { shouldDirty: true });
    closeReview();
    showToast("Say why it was missed, at the end of the form.", { tone: "accent" });
  }

  if (preview) {
    return (
      <EntryReview
        {...preview}
        onEdit={closeReview}
        onSave={(options) => form.runUnguarded(() => saveDraft(options))}
        onConvertToMissed={convertToMissedEntry}
      />
    );
  }
  return (
    <FormScreen
      title={operation.title}
      subtitle={describeStep("Details")}
      toolbar={<StepBar step="Details" />}
      footer={<Button label="Review entry" onPress={submitDetails} />}
    >
      <MemoizedEntryFields {...fieldProps} form={formMethods} />
    </FormScreen>
  );
}
