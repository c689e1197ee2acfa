import { useServiceMutation } from "./useServiceMutation";
import { usePagedServiceQuery, useServiceQuery } from "./useServiceQuery";

export function useNotes(vesselId, query) {
  return usePagedServiceQuery("notes", "searchNotes", [{ vesselId, query }]);
}

export function useNote(noteId) {
  return useServiceQuery("notes", "getNote", [noteId]);
}

export function useNoteMutations() {
  return {
    createNote: useServiceMutation("notes", "createNote"),
    updateNote: useServiceMutation("notes", "updateNote"),
    deleteNote: useServiceMutation("notes", "deleteNote"),
  };
}
