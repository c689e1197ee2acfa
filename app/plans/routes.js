export const PLAN_ROUTES = {};
