import TableImportScreen from "./TableImportScreen";

export const TABLE_IMPORT_ROUTES = { TableImport: TableImportScreen };
