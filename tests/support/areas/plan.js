export function createPlanStandIns() {
  return {};
}
