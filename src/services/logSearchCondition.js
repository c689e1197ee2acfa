import { buildLogSearchPatterns } from "@/src/lib/logSearch";

/**
 * Builds an SQL condition on the alias `entry`. Each term of `query` must be in the entry's text or
 * in its machine's name or category, which an entry that is linked to a machine rarely repeats.
 */
export function buildLogSearchCondition(query) {
  const conditions = buildLogSearchPatterns(query).map((patterns) => {
    const entryMatch = buildGroupCondition("entry.searchText", patterns);
    const machineMatch = buildGroupCondition("machine.searchText", patterns);
    return {
      sql: `(${entryMatch.sql} OR entry.machineryId IN (
        SELECT id FROM machinery AS machine WHERE ${machineMatch.sql}
      ))`,
      parameters: [...entryMatch.parameters, ...machineMatch.parameters],
    };
  });
  return {
    sql: conditions.map(({ sql }) => sql).join(" AND ") || "TRUE",
    parameters: conditions.flatMap(({ parameters }) => parameters),
  };
}

/**
 * Most rows match none of several `patterns`. GLOB rejects such a row faster, because it skips to
 * the pattern's first letter, where instr compares at each space. Only a term of letters and digits
 * has several patterns, so none contains a GLOB wildcard.
 */
function buildGroupCondition(columnName, patterns) {
  const matchSql = `instr(${columnName}, ?) > 0`;
  if (patterns.length === 1) return { sql: matchSql, parameters: patterns };
  return {
    sql: patterns.map(() => `(${columnName} GLOB ? AND ${matchSql})`).join(" OR "),
    parameters: patterns.flatMap((pattern) => [`*${pattern.trimStart()}*`, pattern]),
  };
}
