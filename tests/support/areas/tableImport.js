import { createTestClipboard } from "../testClipboard";

export function createTableImportStandIns() {
  return { clipboard: createTestClipboard() };
}
