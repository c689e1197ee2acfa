export const SURVEY_ROUTES = {};
