import { clipboard } from "../clipboard";

export function createTableImportAdapters() {
  return { clipboard };
}
