import { computeSha256 } from "../computeSha256";
import { fileChunks } from "../fileChunks";

export function createBackupAdapters() {
  return { computeSha256, fileChunks };
}
