export const WORK_LIST_ROUTES = {};
