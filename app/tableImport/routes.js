import TankFormScreen from "../tanks/TankFormScreen";
import TableImportScreen from "./TableImportScreen";

export const TABLE_IMPORT_ROUTES = { TankForm: TankFormScreen, TableImport: TableImportScreen };
