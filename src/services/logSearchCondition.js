import { buildLogSearchPatterns } from "@/src/lib/logSearch";

/**
 * Builds an SQL condition on the alias `entry`. Each term of `query` must be in the entry's text or
 * in its machine's name or category, which an entry that is linked to a machine rarely repeats.
 */
export function buildLogSearchCondition(query) {
  const patternGroups = buildLogSearchPatterns(query);
  const conditions = patternGroups.map(
    (patterns) => `(${buildGroupCondition("entry", patterns)} OR entry.machineryId IN (
      SELECT id FROM machinery AS machine WHERE ${buildGroupCondition("machine", patterns)}
    ))`,
  );
  return {
    sql: conditions.join(" AND ") || "TRUE",
    parameters: patternGroups.flatMap((patterns) => [...patterns, ...patterns]),
  };
}

function buildGroupCondition(tableAlias, patterns) {
  return patterns.map(() => `instr(${tableAlias}.searchText, ?) > 0`).join(" OR ");
}
