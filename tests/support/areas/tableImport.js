export function createTableImportStandIns() {
  return {};
}
