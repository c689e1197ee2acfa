/** A dropped line stays in the text, so line numbers hold and the user can restore it. */
const DROPPED_PREFIX = "(dropped) ";
const MAX_DISPLAY_LENGTH = 200;

/** For display: a native text view measures all of its text, even when it shows two lines. */
export function shortenLine(lineText) {
  return lineText.trim().slice(0, MAX_DISPLAY_LENGTH);
}

export function splitLines(text, maxCount) {
  return text.split(/\r\n|[\r\n\u2028]/, maxCount);
}

export function isDroppedLine(lineText) {
  return lineText.startsWith(DROPPED_PREFIX);
}

/** Returns the edit that drops `line`, for replaceLines. */
export function buildDropEdit({ lineNumber, text }) {
  return { lineNumber, text: DROPPED_PREFIX + text };
}

export function buildRestoreEdit({ lineNumber, text }) {
  return { lineNumber, text: text.slice(DROPPED_PREFIX.length) };
}

/** Each of `edits` is `{ lineNumber, text }`. Line numbers start at 1. */
export function replaceLines(text, edits) {
  const lines = splitLines(text);
  for (const edit of edits) lines[edit.lineNumber - 1] = edit.text;
  return lines.join("\n");
}
