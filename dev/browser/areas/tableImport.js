import { clipboard } from "@/src/adapters/clipboard";

export function createTableImportStandIns() {
  return { clipboard };
}
