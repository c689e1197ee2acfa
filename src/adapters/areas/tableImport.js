export function createTableImportAdapters() {
  return {};
}
