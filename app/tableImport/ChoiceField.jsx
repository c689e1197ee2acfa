import FieldFrame from "@/src/components/fields/FieldFrame";
import SegmentedControl from "@/src/components/SegmentedControl";

/** A segmented field outside a form. `openMessage` shows while `value` is undefined. */
export default function ChoiceField({ label, hint, openMessage, ...controlProps }) {
  const errorMessage = controlProps.value === undefined ? openMessage : undefined;
  return (
    <FieldFrame label={label} hint={hint} errorMessage={errorMessage}>
      <SegmentedControl label={label} {...controlProps} />
    </FieldFrame>
  );
}
