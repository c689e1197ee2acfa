export const TABLE_IMPORT_ROUTES = {};
