export const LOGBOOK_ROUTES = {};
