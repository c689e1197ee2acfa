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
    parameters: patternGroups.flatMap((patterns) =>
      [...patterns, ...patterns].flatMap((pattern) => [buildGlobPattern(pattern), pattern]),
    ),
  };
}

/**
 * A pattern starts with a space, so instr compares it at every word. GLOB skips to the pattern's
 * first letter instead, and rejects most rows faster.
 */
function buildGroupCondition(tableAlias, patterns) {
  const column = `${tableAlias}.searchText`;
  return patterns.map(() => `(${column} GLOB ? AND instr(${column}, ?) > 0)`).join(" OR ");
}

function buildGlobPattern(pattern) {
  return `*${pattern.trimStart().replace(/[*?[]/g, "[$&]")}*`;
}
