export function createOrbServices() {
  return {};
}
