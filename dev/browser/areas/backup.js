import { computeSha256 } from "@/src/adapters/computeSha256";

import { browserFileChunks } from "../browserFileChunks";
import { browserSqlite } from "../browserSqlite";

export function createBackupStandIns() {
  return { computeSha256, fileChunks: browserFileChunks, sqlite: browserSqlite };
}
