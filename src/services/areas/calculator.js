export function createCalculatorServices() {
  return {};
}
