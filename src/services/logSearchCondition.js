import { ABBREVIATIONS } from "@/src/lib/jobVocabulary";
import { splitSearchTerms } from "@/src/lib/text";

const ALWAYS_TRUE = { sql: "TRUE", parameters: [] };

/**
 * Builds an SQL condition on the alias `entry`. Each word of `query` must be in the entry's text or
 * in its machine's name or category, which an entry that is linked to a machine rarely repeats.
 */
export function buildLogSearchCondition(query) {
  const conditions = splitSearchTerms(query).map((term) => {
    const { sql, parameters } = buildTermCondition("machine.searchText", term);
    return joinConditions("OR", [
      buildTermCondition("entry.searchText", term),
      {
        sql: `entry.machineryId IN (SELECT id FROM machinery AS machine WHERE ${sql})`,
        parameters,
      },
    ]);
  });
  return joinConditions("AND", [ALWAYS_TRUE, ...conditions]);
}

/** An abbreviation matches its meaning, or itself as a whole word: "LO" must not match "pilot". */
function buildTermCondition(columnName, term) {
  const letters = term.replace(/[./]/g, "");
  if (!ABBREVIATIONS.has(letters)) return buildSubstringCondition(columnName, term);

  return joinConditions("OR", [
    ...ABBREVIATIONS.get(letters).map((phrase) => buildSubstringCondition(columnName, phrase)),
    ...listSpellings(letters, term).map((spelling) => buildWordCondition(columnName, spelling)),
  ]);
}

/** Returns the typed `term` and the usual forms of its `letters`, such as "tc", "t.c" and "t/c". */
function listSpellings(letters, term) {
  const separators = letters.length === 2 ? ["", ".", "/"] : [""];
  return [...new Set([term, ...separators.map((separator) => [...letters].join(separator))])];
}

function buildSubstringCondition(columnName, text) {
  return { sql: `instr(${columnName}, ?) > 0`, parameters: [text] };
}

/** `word` must have no GLOB wildcard. instr rejects most rows before the slower GLOB runs. */
function buildWordCondition(columnName, word) {
  return joinConditions("AND", [
    buildSubstringCondition(columnName, word),
    { sql: `' ' || ${columnName} || ' ' GLOB ?`, parameters: [`*[^a-z]${word}[^a-z]*`] },
  ]);
}

function joinConditions(operator, conditions) {
  return {
    sql: `(${conditions.map(({ sql }) => sql).join(` ${operator} `)})`,
    parameters: conditions.flatMap(({ parameters }) => parameters),
  };
}
