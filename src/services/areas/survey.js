export function createSurveyServices() {
  return {};
}
