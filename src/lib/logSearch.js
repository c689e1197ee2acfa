import { ABBREVIATIONS, UNIT_NUMBER_PATTERN } from "./jobVocabulary";
import { normalizeSearchText } from "./text";

/** Single letters joined by points or slashes, as in "l.o" and "t/c". */
const SEPARATED_LETTERS_PATTERN = /\b[a-z]([./][a-z])+(?![a-z])/g;
/** Other scripts are not split into tokens, because some of them have no word separator. */
const TOKEN_PATTERN = /[a-z]+|\d+(\.\d+)?/g;
/** One or two digits identify a unit or a cylinder. More digits can be the start of a part number. */
const SHORT_NUMBER_END_PATTERN = / \d{1,2} $/;
/** Capitals with an optional unit number, as in "M/E" and "DG2". In lowercase, "me" is a word. */
const CAPITALS_PATTERN = /\b([A-Z]{2,}|[A-Z](?:[./][A-Z])+)(\d{1,2})?\b/g;
const NUMBERED_WORD_PATTERN = /^([a-z]+)(\d{1,2})$/;

/**
 * Returns the `searchText` of a log entry or a machine. Each token has a space on both sides, so
 * the pattern " oil" matches a token's start and " 1 " a whole token.
 */
export function buildLogSearchText(text) {
  // The bar stops a phrase from matching across two parts.
  return padTokens(normalizeSpelling([text, ...listAbbreviationMeanings(text)].join(" | ")));
}

/** Returns one group of patterns per term of `query`. A match contains a pattern of each group. */
export function buildLogSearchPatterns(query) {
  return normalizeSpelling(query).split(/\s+/).filter(Boolean).map(buildTermPatterns);
}

/** "Washed DG2 T/C" gives "no.2 diesel generator" and "turbocharger". */
function listAbbreviationMeanings(text) {
  return [...text.matchAll(CAPITALS_PATTERN)].flatMap(([, letters, unitNumber]) => {
    const meaning = ABBREVIATIONS.get(normalizeSpelling(letters))?.[0];
    if (!meaning) return [];
    return unitNumber ? `no.${unitNumber} ${meaning}` : meaning;
  });
}

function buildTermPatterns(term) {
  const word = term.replace(/([a-z])[.,/]$/, "$1");
  const pattern = padTokens(word);
  if (ABBREVIATIONS.has(word)) {
    return [pattern, ...ABBREVIATIONS.get(word).map((phrase) => ` ${phrase}`)];
  }
  if (SHORT_NUMBER_END_PATTERN.test(pattern)) return [pattern, ...buildUnitNamePatterns(word)];

  const isPlural = /^[a-z]{3,}s$/.test(word);
  return isPlural ? [pattern.trimEnd(), padTokens(word.slice(0, -1))] : [pattern.trimEnd()];
}

/** The other names of a `word` such as "dg2": "no.2 dg", "no.2 diesel generator", "no.2 generator". */
function buildUnitNamePatterns(word) {
  const [, letters, unitNumber] = word.match(NUMBERED_WORD_PATTERN) ?? [];
  const meaning = ABBREVIATIONS.get(letters)?.[0];
  if (!meaning) return [];
  const names = [letters, meaning];
  if (meaning === "diesel generator") names.push("generator");
  return names.map((name) => padTokens(`no.${unitNumber} ${name}`));
}

/** Turns "No. 2" and "#2" into "no.2", and "L.O" and "L/O" into "lo". */
function normalizeSpelling(text) {
  return normalizeSearchText(text)
    .replace(UNIT_NUMBER_PATTERN, " no.$1")
    .replace(SEPARATED_LETTERS_PATTERN, (letters) => letters.replace(/[./]/g, ""));
}

function padTokens(text) {
  return text.replace(TOKEN_PATTERN, " $& ").replace(/[\s-]+/g, " ");
}
