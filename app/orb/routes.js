export const ORB_ROUTES = {};
