import { computeSha256, createTestFileChunks } from "../testFileChunks";

export function createBackupStandIns({ adapters }) {
  return { computeSha256, fileChunks: createTestFileChunks(adapters.files) };
}
