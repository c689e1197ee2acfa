import { MACHINERY_ROUTES } from "../machinery/routes";
import { NOTE_ROUTES } from "../notes/routes";
import LogEntryFormScreen from "./LogEntryFormScreen";
import LogSearchScreen from "./LogSearchScreen";
import OutstandingListScreen from "./OutstandingListScreen";

export const LOGBOOK_ROUTES = {
  LogEntryForm: LogEntryFormScreen,
  LogSearch: LogSearchScreen,
  OutstandingList: OutstandingListScreen,
  ...MACHINERY_ROUTES,
  ...NOTE_ROUTES,
};
