import AppText from "@/src/components/AppText";
import Banner from "@/src/components/Banner";
import Button from "@/src/components/Button";
import TextField from "@/src/components/fields/TextField";
import FormScreen from "@/src/components/FormScreen";
import ResultPanel from "@/src/components/ResultPanel";
import WorkingCard from "@/src/components/WorkingCard";
import { useDiscardGuard } from "@/src/hooks/useDiscardGuard";
import { useSheets } from "@/src/hooks/useSheets";
import { useActiveVessel } from "@/src/hooks/useVessels";
import { VERIFICATION_NOTICE } from "@/src/lib/notices";

import { useCalculationSaving } from "./useCalculationSaving";

/**
 * The screen around a calculator's fields: the pinned result, the working, the title and saving.
 *
 * - `form` comes from useCalculatorForm and has a `title` field. Its text is saved as the inputs.
 * - `calculation` is the saved record that was opened, or null.
 * - `panel` holds the props of ResultPanel.
 * - `result` is `{ outputs, resultText, steps }`, or null while an input is invalid.
 */
export default function CalculatorFrame({
  kind,
  title,
  defaultRecordTitle = title,
  form,
  calculation,
  panel,
  result,
  notes,
  children,
}) {
  const vessel = useActiveVessel();
  const { openSheet } = useSheets();
  const { values, isDirty } = form;
  const { savedCalculation, saveAsNew, updateSaved } = useCalculationSaving({
    initialCalculation: calculation,
    record: {
      kind,
      title: values.title.trim() || defaultRecordTitle,
      inputs: values,
      outputs: result?.outputs,
      resultText: result?.resultText,
    },
    onSaved: () => form.resetForm(values, { keepValues: true }),
  });
  useDiscardGuard(isDirty);

  const isOutdated =
    Boolean(savedCalculation) &&
    !isDirty &&
    JSON.stringify(savedCalculation.outputs) !== JSON.stringify(result?.outputs);
  const canSaveAgain = Boolean(result) && (isDirty || isOutdated);
  const footer = savedCalculation ? (
    <>
      <Button
        label="Save as new"
        variant="secondary"
        isDisabled={!canSaveAgain}
        onPress={saveAsNew}
      />
      <Button label="Update" isDisabled={!canSaveAgain} onPress={updateSaved} />
    </>
  ) : (
    <Button label="Save to vessel" isDisabled={!result} onPress={saveAsNew} />
  );

  function openMethodNotes() {
    openSheet({
      title: "About this calculation",
      renderContent: () => <MethodNotes notes={notes} />,
    });
  }

  return (
    <FormScreen
      title={title}
      subtitle={vessel?.name}
      action={{
        icon: "information-circle-outline",
        label: "About this calculation",
        onPress: openMethodNotes,
      }}
      toolbar={<ResultPanel {...panel} />}
      footer={footer}
    >
      {isOutdated ? (
        <Banner
          tone="warning"
          title={`Saved as ${savedCalculation.resultText}.`}
          message="The tank has changed since. The saved result stays until you press Update."
        />
      ) : null}
      {children}
      <WorkingCard steps={result?.steps ?? []} notes={notes} />
      <TextField
        control={form.control}
        name="title"
        label="Title when saved"
        placeholder={defaultRecordTitle}
        isLast
      />
    </FormScreen>
  );
}

function MethodNotes({ notes }) {
  return (
    <>
      {notes.map((note) => (
        <AppText key={note} color="secondaryText">
          {note}
        </AppText>
      ))}
      <Banner icon="shield-checkmark-outline" message={VERIFICATION_NOTICE} />
    </>
  );
}
