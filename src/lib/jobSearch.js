import { LIBRARY_JOBS } from "./jobLibrary";
import {
  ABBREVIATIONS,
  PHRASE_SYNONYMS,
  SYNONYMS,
  SYSTEM_KEYWORDS,
  UNIT_NUMBER_PATTERN,
} from "./jobVocabulary";
import { normalizeSearchText, splitSearchTerms } from "./text";

const PUNCTUATION_PATTERN = /[-–.,:;/()&'’"“”]+/g;
/** Matches "unit 4" and a single digit. The library's only number, 15 ppm, has two digits. */
const CYLINDER_NUMBER_PATTERN = /\bunit ?\d+|\b\d\b/g;
/** Captures the verb in "cleaning" and "inspection". A shorter stem, as in "spring", is no verb. */
const VERB_STEM_PATTERN = /^(.{4,})(?:ing|ion)$/;
/** A shorter term starts too many synonyms: "re" starts "reefer", "renew" and "replace". */
const MIN_SYNONYM_PREFIX_LENGTH = 5;

// Each word has a space on both sides, so " pump" matches a word's start and " pump " a whole word.
// The library is ASCII and has three punctuation marks, so it needs no slower normalization.
const SEARCH_INDEX = LIBRARY_JOBS.map((job) => ({
  job,
  searchText: ` ${job.text} | ${SYSTEM_KEYWORDS[job.system] ?? ""} `
    .toLowerCase()
    .replaceAll("-", " ")
    .replaceAll(",", " ")
    .replaceAll("'", " "),
}));

/**
 * Returns the jobs that match every term of `query`, in library order. A term matches the start of
 * a word or of a synonym. An abbreviation matches only its meaning, so "ME" excludes "meter".
 */
export function searchJobs(query) {
  // Library jobs name no unit, so a unit number would match nothing.
  const literalQuery = normalizeSearchText(query)
    .replace(UNIT_NUMBER_PATTERN, " ")
    .replace(CYLINDER_NUMBER_PATTERN, " ");
  const synonymQuery = PHRASE_SYNONYMS.reduce(
    (text, [phrase, replacement]) => text.replace(phrase, replacement),
    literalQuery,
  );
  if (synonymQuery === literalQuery) return findJobs(literalQuery);
  const matchingJobs = new Set([...findJobs(literalQuery), ...findJobs(synonymQuery)]);
  return LIBRARY_JOBS.filter((job) => matchingJobs.has(job));
}

/** An unfinished last term that matches nothing as an abbreviation is read as a word's start. */
function findJobs(query) {
  const terms = splitSearchTerms(query);
  const patternGroups = terms.map(
    (term) => buildAbbreviationPatterns(term) ?? buildWordPatterns(term),
  );
  const jobs = filterJobs(patternGroups);
  const lastTerm = terms.at(-1);
  if (jobs.length > 0 || query.endsWith(" ") || !ABBREVIATIONS.has(lastTerm)) return jobs;
  return filterJobs([...patternGroups.slice(0, -1), buildWordPatterns(lastTerm)]);
}

/** Ignores the unit number in a term such as "dg2". */
function buildAbbreviationPatterns(term) {
  const letters = term.replace(PUNCTUATION_PATTERN, "").replace(/\d+$/, "");
  return ABBREVIATIONS.get(letters)?.map((phrase) => ` ${phrase}`);
}

function buildWordPatterns(term) {
  const word = term.replace(PUNCTUATION_PATTERN, " ").trim();
  const patterns = [word, ...listVerbs(word), ...findSynonyms(word)].map((phrase) => ` ${phrase}`);
  const isPlural = word.length > 3 && word.endsWith("s");
  return isPlural ? [...patterns, ` ${word.slice(0, -1)} `] : patterns;
}

/** Each is a whole word, so "greasing" finds "grease" and "winding" does not find "windlass". */
function listVerbs(word) {
  const stem = word.match(VERB_STEM_PATTERN)?.[1];
  return stem ? [`${stem} `, `${stem}e `] : [];
}

function findSynonyms(word) {
  if (word.length < MIN_SYNONYM_PREFIX_LENGTH) return [];
  return SYNONYMS.flatMap(([synonym, phrases]) => (synonym.startsWith(word) ? phrases : []));
}

/** Keeps the jobs whose search text contains a pattern from each of `patternGroups`. */
function filterJobs(patternGroups) {
  let entries = SEARCH_INDEX;
  for (const patterns of patternGroups) {
    entries = entries.filter(({ searchText }) =>
      patterns.some((pattern) => searchText.includes(pattern)),
    );
  }
  return entries.map((entry) => entry.job);
}
