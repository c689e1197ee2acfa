import { analyzeTable } from "./analyzeTable";
import { replaceLines } from "./parsing/textLines";

/** A table being entered: its text, the user's choices and their analysis, computed once. */
export function createTableSource(text, choices = {}) {
  return { text, choices, analysis: analyzeTable(text, choices) };
}

export function applyChoices({ text, choices }, changes) {
  const roles = { ...choices.roles, ...changes.roles };
  return createTableSource(text, { ...choices, ...changes, roles });
}

/** Each of `edits` is `{ lineNumber, text }`. */
export function applyLineEdits({ text, choices }, edits) {
  return createTableSource(replaceLines(text, edits), choices);
}
