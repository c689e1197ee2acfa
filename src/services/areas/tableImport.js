export function createTableImportServices() {
  return {};
}
