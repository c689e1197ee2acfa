import AppText from "@/src/components/AppText";
import Banner from "@/src/components/Banner";
import TextField from "@/src/components/fields/TextField";
import FormScreen from "@/src/components/FormScreen";
import ReadOnlyBanner from "@/src/components/ReadOnlyBanner";
import ResultPanel from "@/src/components/ResultPanel";
import WorkingCard from "@/src/components/WorkingCard";
import { useDiscardGuard } from "@/src/hooks/useDiscardGuard";
import { useSheets } from "@/src/hooks/useSheets";
import { useActiveVessel } from "@/src/hooks/useVessels";
import { VERIFICATION_NOTICE } from "@/src/lib/notices";

import SaveButtons from "./SaveButtons";

/**
 * The screen around a calculator's fields: the pinned result, the working, the title and saving.
 *
 * - `form` comes from useCalculatorForm, and `saving` from useCalculationSaving.
 * - `panel` holds the props of ResultPanel, and `steps` and `notes` those of WorkingCard.
 * - `savedSummary` replaces the saved main result in the banner of an outdated calculation.
 * - `footer` replaces the standard save buttons.
 */
export default function CalculatorFrame({
  title,
  form,
  saving,
  panel,
  steps = [],
  notes,
  savedSummary,
  footer,
  children,
}) {
  const vessel = useActiveVessel();
  const { openSheet } = useSheets();
  useDiscardGuard(form.isDirty);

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
      footer={footer ?? <SaveButtons {...saving} />}
    >
      <ReadOnlyBanner />
      {saving.isOutdated ? (
        <Banner
          tone="warning"
          title={savedSummary ?? `Saved as ${saving.calculation.resultText}.`}
          message="Tank records have changed since. The saved result stays until you press Update."
        />
      ) : null}
      {children}
      <WorkingCard steps={steps} notes={notes} />
      <TextField
        control={form.control}
        name="title"
        label="Title when saved"
        placeholder={saving.defaultTitle}
        errorMessage={saving.titleError}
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
