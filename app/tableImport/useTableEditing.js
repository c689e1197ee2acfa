import {
  buildDropEdit,
  buildRestoreEdit,
  isDroppedLine,
} from "@/src/calibration/parsing/textLines";
import { applyChoices, applyLineEdits } from "@/src/calibration/tableSource";
import { HEEL_RANGE, TRIM_RANGE } from "@/src/calibration/tankReading";
import { useSheets } from "@/src/hooks/useSheets";
import { createFieldSchema, createNumberSchema } from "@/src/lib/schemas";

export const ROLE_OPTIONS = [
  { value: "sounding", label: "Sounding", detail: "Measured up from the bottom" },
  { value: "ullage", label: "Ullage", detail: "Measured down from the top" },
  { value: "volume", label: "Volume", detail: "On even keel" },
  { value: "trim", label: "Trim", detail: "The volume at one trim" },
  { value: "heel", label: "Heel", detail: "The volume correction at one heel" },
  { value: "unused", label: "Not used" },
];
const INCLINATIONS = {
  trim: { label: "Trim in m", range: TRIM_RANGE, negativeDirection: "by the head" },
  heel: { label: "Heel in degrees", range: HEEL_RANGE, negativeDirection: "to port" },
};
/** Digits with a minus sign, separators and a space, none of which the decimal keypad has. */
export const TABLE_INPUT_PROPS = {
  variant: "figureInput",
  keyboardType: "numbers-and-punctuation",
  autoCapitalize: "none",
  autoCorrect: false,
};
// Not trimmed, because a leading tab is an empty cell.
const lineSchema = createFieldSchema((text) =>
  text.trim() ? { value: text } : { errorMessage: "Enter the line's figures." },
);

/** Returns the edits that a preview offers. Each passes a new source to `onChange`. */
export function useTableEditing(source, onChange) {
  const { openOptions, openTextPrompt } = useSheets();

  function changeChoices(changes) {
    onChange(applyChoices(source, changes));
  }

  function changeLines(edits) {
    onChange(applyLineEdits(source, edits));
  }

  function openLineEditor(line) {
    const { lineNumber } = line;
    const isDropped = isDroppedLine(line.text);
    openTextPrompt({
      ...TABLE_INPUT_PROPS,
      title: `${isDropped ? "Restore" : "Edit"} line ${lineNumber}`,
      label: `Line ${lineNumber}`,
      schema: lineSchema,
      initialText: (isDropped ? buildRestoreEdit(line) : line).text,
      submitLabel: "Use this line",
      onSubmit: (text) => changeLines([{ lineNumber, text }]),
    });
  }

  function openRoleOptions(columnIndex) {
    const column = source.analysis.columns.find(({ index }) => index === columnIndex);
    openOptions({
      title: `What is column ${columnIndex + 1}?`,
      subtitle: column.heading,
      options: ROLE_OPTIONS,
      value: column.role,
      onSelect: (role) =>
        INCLINATIONS[role]
          ? openInclinationPrompt(column, role)
          : changeChoices({ roles: { [columnIndex]: { role } } }),
    });
  }

  function openInclinationPrompt({ index, heading }, role) {
    const { label, range, negativeDirection } = INCLINATIONS[role];
    const isDirected = source.analysis.columns.some(
      (column) => column.role === role && column.isDirected,
    );
    openTextPrompt({
      ...TABLE_INPUT_PROPS,
      title: `Which ${role} is column ${index + 1} for?`,
      subtitle: heading,
      label,
      hint: isDirected
        ? `Use a minus sign for ${role} ${negativeDirection}.`
        : "Enter it with its sign, as the ship's table prints it.",
      schema: createNumberSchema(range),
      submitLabel: "Use this column",
      onSubmit: (value) => {
        const isEvenKeel = role === "trim" && value === 0;
        changeChoices({
          roles: { [index]: isEvenKeel ? { role: "volume" } : { role, value, isDirected } },
        });
      },
    });
  }

  return {
    changeChoices,
    changeLines,
    dropLines: (lines) => changeLines(lines.map(buildDropEdit)),
    openLineEditor,
    openRoleOptions,
  };
}
