export function createPlanAdapters() {
  return {};
}
