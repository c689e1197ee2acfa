import { createHash } from "node:crypto";
import fs from "node:fs";
import path from "node:path";
import { fileURLToPath } from "node:url";

/** The fileChunks adapter. Each call passes through `files.onOperation`. */
export function createTestFileChunks(files) {
  return {
    async readChunk(uri, offset, byteCount) {
      await files.onOperation?.("readChunk", uri);
      const descriptor = fs.openSync(fileURLToPath(uri));
      const bytes = new Uint8Array(Math.min(byteCount, fs.fstatSync(descriptor).size - offset));
      fs.readSync(descriptor, bytes, 0, bytes.length, offset);
      fs.closeSync(descriptor);
      return bytes;
    },
    async appendChunk(uri, bytes) {
      await files.onOperation?.("appendChunk", uri);
      fs.mkdirSync(path.dirname(fileURLToPath(uri)), { recursive: true });
      fs.appendFileSync(fileURLToPath(uri), bytes);
    },
  };
}

export async function computeSha256(bytes) {
  return new Uint8Array(createHash("sha256").update(bytes).digest());
}
