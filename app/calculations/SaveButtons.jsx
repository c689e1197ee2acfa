import Button from "@/src/components/Button";

/** Takes the result of useCalculationSaving as its props. */
export default function SaveButtons({ calculation, canSave, saveAsNew, updateSaved }) {
  if (!calculation)
    return <Button label="Save to vessel" isDisabled={!canSave} onPress={saveAsNew} />;
  return (
    <>
      <Button label="Save as new" variant="secondary" isDisabled={!canSave} onPress={saveAsNew} />
      <Button label="Update" isDisabled={!canSave} onPress={updateSaved} />
    </>
  );
}
