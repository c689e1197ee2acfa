// Functions that work on any table. A `condition` is `{ sql, parameters }`; its SQL is never user text.

export const ALL_ROWS = { sql: "TRUE", parameters: [] };

const DEFAULT_PAGE_ROW_COUNT = 200;
/** One sounding table can take several megabytes. */
const PAGE_ROW_COUNTS = { soundingTables: 1 };

/** Returns each table's `name`, `columns` and `foreignKeys`, in the order of creation. */
export async function listTables(reader) {
  const tables = await reader.selectRows(
    "SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT GLOB 'sqlite_*' ORDER BY rowid",
  );
  for (const table of tables) {
    table.columns = await reader.selectRows("SELECT name FROM pragma_table_info(?)", [table.name]);
    table.foreignKeys = await reader.selectRows(
      `SELECT "from" AS columnName, "table" AS parentName, on_delete AS onDelete
       FROM pragma_foreign_key_list(?)`,
      [table.name],
    );
  }
  return tables;
}

export async function countRows(reader, { name, condition = ALL_ROWS }) {
  const { rowCount } = await reader.selectRow(
    `SELECT count(*) AS rowCount FROM ${name} WHERE ${condition.sql}`,
    condition.parameters,
  );
  return rowCount;
}

export async function countTotalRows(reader, tables) {
  let rowCount = 0;
  for (const table of tables) rowCount += await countRows(reader, table);
  return rowCount;
}

/** Awaits `visitPage(rows)` for each page of the matching rows, in insertion order. */
async function visitRows(reader, { name, condition = ALL_ROWS }, visitPage) {
  const pageRowCount = PAGE_ROW_COUNTS[name] ?? DEFAULT_PAGE_ROW_COUNT;
  let remainingCount = await countRows(reader, { name, condition });
  let lastRowId = 0;
  while (remainingCount > 0) {
    // With an index on the condition, SQLite would sort all matches again for each page.
    const rows = await reader.selectRows(
      `SELECT rowid AS rowId, * FROM ${name} NOT INDEXED
       WHERE (${condition.sql}) AND rowid > ? ORDER BY rowid LIMIT ${pageRowCount}`,
      [...condition.parameters, lastRowId],
    );
    if (rows.length === 0) {
      throw new RangeError(
        `${name} has ${remainingCount} unread rows, none after rowid ${lastRowId}`,
      );
    }
    remainingCount -= rows.length;
    lastRowId = rows.at(-1).rowId;
    await visitPage(rows.map(({ rowId, ...row }) => row));
  }
}

/**
 * Replaces the rows of `tables` in the open transaction `target` with those of `source`. A table's
 * `condition` selects both the deleted and the copied rows.
 */
export async function replaceRows(source, target, { tables, onRowsCopied }) {
  await deferForeignKeys(target);
  for (const { name, condition = ALL_ROWS } of tables) {
    await target.runStatement(`DELETE FROM ${name} WHERE ${condition.sql}`, condition.parameters);
  }
  await copyRows(source, target, { tables, onRowsCopied });
}

/** Inserts the rows of `tables` into the open transaction `target`, through each table's `mapRow`. */
export async function copyRows(source, target, { tables, onRowsCopied }) {
  await deferForeignKeys(target);
  for (const table of tables) {
    await visitRows(source, table, async (rows) => {
      await insertRows(target, table, table.mapRow ? rows.map(table.mapRow) : rows);
      onRowsCopied(rows.length);
    });
  }
}

/** Tasks and log entries refer to each other, so no table order satisfies every foreign key. */
function deferForeignKeys(transaction) {
  return transaction.runScript("PRAGMA defer_foreign_keys = ON");
}

function insertRows(transaction, { name, columns }, rows) {
  const columnList = columns.map((column) => `"${column.name}"`).join(", ");
  const placeholders = `(${columns.map(() => "?").join(", ")})`;
  return transaction.runStatement(
    `INSERT INTO ${name} (${columnList}) VALUES ${rows.map(() => placeholders).join(", ")}`,
    rows.flatMap((row) => columns.map((column) => row[column.name])),
  );
}
