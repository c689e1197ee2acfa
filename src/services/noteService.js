import { buildSearchCondition } from "@/src/database/search";
import { requireRecord } from "@/src/lib/errors";
import { buildNoteExcerpt } from "@/src/lib/noteExcerpt";
import { noteSchema } from "@/src/lib/noteSchema";
import { parseInput } from "@/src/lib/schemas";
import { normalizeSearchText } from "@/src/lib/text";

import { runRecordTransaction, runVesselTransaction } from "./vesselTransaction";

export function createNoteService({ database, clock, createId }) {
  function buildNoteColumns(input) {
    const { title, body } = parseInput(noteSchema, input);
    const searchText = normalizeSearchText(`${title} ${body ?? ""}`);
    return { title, body, searchText, updatedAt: clock.getNow().toISOString() };
  }

  function runNoteTransaction(id, callback) {
    return runRecordTransaction(database, { tableName: "notes", id }, callback);
  }

  /** Returns a page of `{ id, title, excerpt, updatedAt }`, latest first. */
  async function searchNotes({ vesselId, query }, { limit, offset }) {
    const search = buildSearchCondition("searchText", query);
    const rows = await database.selectRows(
      `SELECT id, title, body, updatedAt FROM notes WHERE vesselId = ? AND ${search.sql}
       ORDER BY updatedAt DESC, rowid DESC LIMIT ? OFFSET ?`,
      [vesselId, ...search.parameters, limit, offset],
    );
    return rows.map(({ body, ...note }) => ({
      ...note,
      excerpt: buildNoteExcerpt(body ?? "", query),
    }));
  }

  async function getNote(id) {
    const note = await database.selectRow(
      "SELECT id, title, body, updatedAt FROM notes WHERE id = ?",
      [id],
    );
    return requireRecord(note, "notes", id);
  }

  async function createNote(vesselId, input) {
    const note = { id: createId(), vesselId, ...buildNoteColumns(input) };
    await runVesselTransaction(database, vesselId, (transaction) =>
      transaction.insertRow("notes", note),
    );
    return note;
  }

  async function updateNote(id, input) {
    await runNoteTransaction(id, (transaction) =>
      transaction.updateRow("notes", id, buildNoteColumns(input)),
    );
  }

  async function deleteNote(id) {
    await runNoteTransaction(id, (transaction) => transaction.deleteRow("notes", id));
  }

  return { searchNotes, getNote, createNote, updateNote, deleteNote };
}
