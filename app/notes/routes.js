import NoteDetailScreen from "./NoteDetailScreen";
import NoteFormScreen from "./NoteFormScreen";

export const NOTE_ROUTES = { NoteDetail: NoteDetailScreen, NoteForm: NoteFormScreen };
