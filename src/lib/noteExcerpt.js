import { normalizeSearchText, splitSearchTerms } from "./text";

const LEADING_WORD_COUNT = 4;
const EXCERPT_WORD_COUNT = 30;

/** Returns one line of `body` that starts shortly before the first word that matches `query`. */
export function buildNoteExcerpt(body, query) {
  const words = body.split(/\s+/);
  const startIndex = Math.max(
    findMatchIndex(words, splitSearchTerms(query)) - LEADING_WORD_COUNT,
    0,
  );
  const excerpt = words.slice(startIndex, startIndex + EXCERPT_WORD_COUNT).join(" ");
  return startIndex > 0 ? `… ${excerpt}` : excerpt;
}

function findMatchIndex(words, terms) {
  if (terms.length === 0) return -1;
  const normalizedWords = normalizeSearchText(words.join("\n")).split("\n");
  return normalizedWords.findIndex((word) => terms.some((term) => word.includes(term)));
}
