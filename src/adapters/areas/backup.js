export function createBackupAdapters() {
  return {};
}
