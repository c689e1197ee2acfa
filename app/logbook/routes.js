import LogEntryFormScreen from "./LogEntryFormScreen";
import LogSearchScreen from "./LogSearchScreen";
import OutstandingListScreen from "./OutstandingListScreen";

export const LOGBOOK_ROUTES = {
  LogEntryForm: LogEntryFormScreen,
  LogSearch: LogSearchScreen,
  OutstandingList: OutstandingListScreen,
};
