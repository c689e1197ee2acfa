import { splitSearchTerms } from "@/src/lib/text";

/**
 * Builds an SQL condition that is true when `columnName`, which holds normalized text, contains
 * every word of `query`. It uses instr, so "%" and "_" are ordinary characters.
 */
export function buildSearchCondition(columnName, query) {
  const terms = splitSearchTerms(query);
  const conditions = terms.map(() => `instr(${columnName}, ?) > 0`);
  return { sql: conditions.join(" AND ") || "TRUE", parameters: terms };
}
