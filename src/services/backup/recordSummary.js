import { ALL_ROWS, countRows } from "@/src/database/tables";

import { selectDocuments, sumSizeBytes } from "./documentChunks";
import { findTable } from "./tableSelection";

/** Describes the rows that `tables` select: `vessels`, `rowCounts` by table name, and `documentBytes`. */
export async function summarizeRecords(reader, tables) {
  const rowCounts = {};
  for (const table of tables) rowCounts[table.name] = await countRows(reader, table);
  const documents = await selectDocuments(reader, findTable(tables, "documents").condition);
  const { sql, parameters } = findTable(tables, "vessels").condition ?? ALL_ROWS;
  const vessels = await reader.selectRows(
    `SELECT id, name, imo FROM vessels WHERE ${sql} ORDER BY createdAt, rowid`,
    parameters,
  );
  return { vessels, rowCounts, documentBytes: sumSizeBytes(documents) };
}

export async function hasAnyRecord(reader) {
  const row = await reader.selectRow(
    `SELECT 1 FROM vessels UNION ALL SELECT 1 FROM certificates UNION ALL SELECT 1 FROM documents
     UNION ALL SELECT 1 FROM profile WHERE coalesce(name, rank, cocGrade) IS NOT NULL LIMIT 1`,
  );
  return row !== null;
}

export async function measureDatabaseBytes(reader) {
  const { sizeBytes } = await reader.selectRow(
    `SELECT (page_count - freelist_count) * page_size AS sizeBytes
     FROM pragma_page_count, pragma_freelist_count, pragma_page_size`,
  );
  return sizeBytes;
}
