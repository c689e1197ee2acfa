import { browserFiles, readBlob, writeBlob } from "./browserFiles";

export const browserFileChunks = {
  async readChunk(uri, offset, byteCount) {
    const blob = await readBlob(uri);
    return new Uint8Array(await blob.slice(offset, offset + byteCount).arrayBuffer());
  },
  async appendChunk(uri, bytes) {
    const isNew = (await browserFiles.getFileSize(uri)) === null;
    await writeBlob(uri, new Blob(isNew ? [bytes] : [await browserFiles.readBytes(uri), bytes]));
  },
};
