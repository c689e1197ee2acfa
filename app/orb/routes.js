import EntryCopyScreen from "./EntryCopyScreen";
import EntryDetailScreen from "./EntryDetailScreen";
import EntryFormScreen from "./EntryFormScreen";
import OperationListScreen from "./OperationListScreen";
import OrbPdfScreen from "./OrbPdfScreen";
import OrbSettingsScreen from "./OrbSettingsScreen";

export const ORB_ROUTES = {
  OrbOperationList: OperationListScreen,
  OrbEntryForm: EntryFormScreen,
  OrbEntryDetail: EntryDetailScreen,
  OrbEntryCopy: EntryCopyScreen,
  OrbSettings: OrbSettingsScreen,
  OrbPdf: OrbPdfScreen,
};
