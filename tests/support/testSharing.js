import { readFileSync } from "node:fs";
import path from "node:path";
import { fileURLToPath } from "node:url";

/** The sharing adapter. `sharedFiles` records each `{ uri, name, mimeType, bytes }`. */
export function createTestSharing() {
  const sharedFiles = [];
  return {
    sharedFiles,
    /** Like expo-sharing, rejects a URI that is not a readable file:// URI. */
    async shareFile(uri, { mimeType } = {}) {
      const filePath = fileURLToPath(uri);
      const bytes = new Uint8Array(readFileSync(filePath));
      sharedFiles.push({ uri, name: path.basename(filePath), mimeType, bytes });
    },
  };
}
