export function createRecordAdapters() {
  return {};
}
