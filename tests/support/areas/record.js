export function createRecordStandIns() {
  return {};
}
