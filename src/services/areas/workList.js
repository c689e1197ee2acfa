export function createWorkListServices() {
  return {};
}
