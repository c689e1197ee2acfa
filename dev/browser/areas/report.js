export function createReportStandIns() {
  return {};
}
