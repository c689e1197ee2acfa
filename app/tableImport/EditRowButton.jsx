import Button from "@/src/components/Button";
import { useSheets } from "@/src/hooks/useSheets";
import { parseDecimal } from "@/src/lib/numbers";
import { createFieldSchema } from "@/src/lib/schemas";

import { useTableEditing } from "./useTableEditing";

/** Finds one row by its level and edits its line, for a table too long for a text input. */
export default function EditRowButton({ source, onChange }) {
  const { openTextPrompt } = useSheets();
  const { openLineEditor } = useTableEditing(source, onChange);
  const { rows, isByUllage } = source.analysis;
  if (rows.length === 0) return null;

  function findRecord(text) {
    const readingCm = parseDecimal(text);
    const row = rows.find((candidate) => candidate.readingCm === readingCm);
    return row ? { value: row.record } : { errorMessage: "No row has this level." };
  }

  function openLevelPrompt() {
    openTextPrompt({
      title: "Edit a row",
      label: `${isByUllage ? "Ullage" : "Sounding"} of the row, in cm`,
      variant: "figureInput",
      inputMode: "decimal",
      schema: createFieldSchema(findRecord),
      submitLabel: "Find row",
      onSubmit: openLineEditor,
    });
  }

  return (
    <Button
      variant="secondary"
      icon="create-outline"
      label="Edit a row"
      onPress={openLevelPrompt}
    />
  );
}
