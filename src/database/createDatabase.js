import { createTaskQueue } from "@/src/lib/taskQueue";

/**
 * Serializes all access to one expo-sqlite `connection`. Its own transaction helpers are not used:
 * one opens a second connection without foreign keys, and the other lets unrelated statements join
 * an open transaction.
 *
 * A callback must use the `transaction` that it receives. Calling `database` from inside it waits
 * for the queue that the callback holds, and never returns.
 */
export function createDatabase(connection) {
  const enqueueTask = createTaskQueue();
  const statements = createStatements(connection);

  async function executeTransaction(callback) {
    await connection.execAsync("BEGIN IMMEDIATE");
    try {
      const result = await callback(statements);
      await connection.execAsync("COMMIT");
      return result;
    } catch (error) {
      // SQLite has already rolled back after some errors, such as a full disk.
      if (await connection.isInTransactionAsync()) await connection.execAsync("ROLLBACK");
      throw error;
    }
  }

  return {
    selectRows: (sql, parameters) => enqueueTask(() => statements.selectRows(sql, parameters)),
    selectRow: (sql, parameters) => enqueueTask(() => statements.selectRow(sql, parameters)),
    runTransaction: (callback) => enqueueTask(() => executeTransaction(callback)),
    /** Holds the queue without a transaction: for consistent reads, and for ATTACH or VACUUM. */
    runExclusive: (callback) => enqueueTask(() => callback(statements)),
    closeConnection: () => enqueueTask(() => connection.closeAsync()),
  };
}

/** `tableName` and the keys of `row` and `changes` are SQL identifiers, never user text. */
function createStatements(connection) {
  function insertRow(tableName, row) {
    const columnNames = Object.keys(row);
    const placeholders = columnNames.map(() => "?");
    return connection.runAsync(
      `INSERT INTO ${tableName} (${columnNames.join(", ")}) VALUES (${placeholders.join(", ")})`,
      Object.values(row),
    );
  }

  function updateRow(tableName, id, changes) {
    const assignments = Object.keys(changes).map((columnName) => `${columnName} = ?`);
    return connection.runAsync(`UPDATE ${tableName} SET ${assignments.join(", ")} WHERE id = ?`, [
      ...Object.values(changes),
      id,
    ]);
  }

  return {
    selectRows: (sql, parameters = []) => connection.getAllAsync(sql, parameters),
    selectRow: (sql, parameters = []) => connection.getFirstAsync(sql, parameters),
    runStatement: (sql, parameters = []) => connection.runAsync(sql, parameters),
    runScript: (sql) => connection.execAsync(sql),
    insertRow,
    updateRow,
    deleteRow: (tableName, id) =>
      connection.runAsync(`DELETE FROM ${tableName} WHERE id = ?`, [id]),
  };
}
