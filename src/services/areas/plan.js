export function createPlanServices() {
  return {};
}
