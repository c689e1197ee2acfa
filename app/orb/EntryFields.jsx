import { useWatch } from "react-hook-form";

import Banner from "@/src/components/Banner";
import CheckField from "@/src/components/fields/CheckField";
import FieldRow from "@/src/components/fields/FieldRow";
import ReadOnlyBanner from "@/src/components/ReadOnlyBanner";
import { useTanksBefore } from "@/src/hooks/useOrb";
import { MISSED_ENTRY_FIELDS, OFFICER_FIELDS } from "@/src/orb/fields";

import EntryField from "./fields/EntryField";
import TankContentFields from "./fields/TankContentFields";
import { useInstant } from "./fields/useInstant";

/** The form of any operation. Its tank balances follow the time that the form holds. */
export default function EntryFields({ form, operation, vesselId, entryId, initialTanks }) {
  const occurredAt = useInstant(form, operation.timeName);
  const tanksQuery = useTanksBefore(vesselId, { occurredAt, entryId });
  const fieldProps = { form, operation, tanks: tanksQuery.data ?? initialTanks };

  function renderField(field) {
    const Component = field.isVisible ? ConditionalField : EntryField;
    return <Component key={field.name} {...fieldProps} field={field} />;
  }

  return (
    <>
      <ReadOnlyBanner />
      {tanksQuery.error ? (
        <Banner
          tone="danger"
          message="Could not load the balances for this time."
          action={{ label: "Try again", onPress: () => tanksQuery.refetch() }}
        />
      ) : null}
      {operation.fields.map(renderField)}
      {operation.fields
        .filter((field) => field.printsRetained)
        .map((field) => (
          <TankContentFields key={field.name} {...fieldProps} field={field} />
        ))}
      <FieldRow>{OFFICER_FIELDS.map(renderField)}</FieldRow>
      <CheckField
        control={form.control}
        name="isMissed"
        label="This is a missed entry"
        hint="The book already has later entries."
      />
      {MISSED_ENTRY_FIELDS.map(renderField)}
    </>
  );
}

function ConditionalField(props) {
  const isVisible = useWatch({ control: props.form.control, compute: props.field.isVisible });
  return isVisible ? <EntryField {...props} /> : null;
}
