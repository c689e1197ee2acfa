import { z } from "zod";

import { LONG_TEXT_MAX_LENGTH } from "@/src/lib/schemas";

import { createFileError } from "./fileErrors";
import { ROW_SCHEMAS } from "./rowSchemas";
import { instantSchema } from "./rowSchemas/values";

export const UUID_SOURCE = "[\\da-f]{8}(?:-[\\da-f]{4}){3}-[\\da-f]{12}";

const uuidSchema = z.string().regex(new RegExp(`^${UUID_SOURCE}$`));
const SCHEMAS_BY_TYPE = {
  // Unicode normalization can make a searchText 18 times as long as the text that the user typed.
  TEXT: z.string().max(20 * LONG_TEXT_MAX_LENGTH),
  INTEGER: z.int(),
  REAL: z.number(),
};

/** Returns `validateRow(row)`, which throws for a value that SQLite accepts and a screen cannot use. */
export function createRowValidator(table) {
  const jsonColumnNames = listJsonColumnNames(table);
  const columnSchemas = table.columns
    .filter(({ name }) => !jsonColumnNames.includes(name))
    .map((column) => [column.name, getColumnSchema(table, column).nullable()]);
  const columnsSchema = z.object(Object.fromEntries(columnSchemas));

  return function validateRow(row) {
    try {
      columnsSchema.parse(row);
      const jsonEntries = jsonColumnNames.map((name) => [name, parseStoredJson(row[name])]);
      ROW_SCHEMAS[table.name]?.parse({ ...row, ...Object.fromEntries(jsonEntries) });
    } catch (error) {
      throw createFileError("fileDamaged", `Invalid row in ${table.name}: ${error.message}`);
    }
  };
}

export function listJsonColumnNames({ columns, sql }) {
  return columns.map(({ name }) => name).filter((name) => sql.includes(`json_valid(${name})`));
}

/** Queries compare these columns with the text 'null', so no other spelling may mean null. */
function parseStoredJson(text) {
  if (text !== null && text !== text.trim())
    throw new Error("JSON text has surrounding whitespace");
  return JSON.parse(text);
}

function getColumnSchema({ sql }, { name, type }) {
  if (type !== "TEXT") return SCHEMAS_BY_TYPE[type];
  if (name === "id") return uuidSchema;
  if (name.endsWith("At")) return instantSchema;
  if (sql.includes(`date(${name})`)) return z.iso.date();
  return SCHEMAS_BY_TYPE.TEXT;
}
