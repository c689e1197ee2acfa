import { File, FileMode } from "expo-file-system";

/** Partial reads and writes of a file:// `uri`, for files that must not be in memory as a whole. */
export const fileChunks = {
  /** Returns fewer than `byteCount` bytes only at the end of the file. */
  readChunk: (uri, offset, byteCount) =>
    runWithHandle(new File(uri), FileMode.ReadOnly, (handle) => {
      handle.offset = offset;
      return handle.readBytes(byteCount);
    }),
  appendChunk,
};

/**
 * Creates a missing file and its directory. It avoids the `append` option of File.write, which
 * raises an Objective-C exception on iOS when the disk is full.
 */
async function appendChunk(uri, bytes) {
  const file = new File(uri);
  if (!file.exists) await file.create({ intermediates: true });
  await runWithHandle(file, FileMode.Append, (handle) => handle.writeBytes(bytes));
}

async function runWithHandle(file, mode, callback) {
  // Handle methods are synchronous. Without a timer, a loop of them blocks rendering and touches.
  await new Promise((resolve) => setTimeout(resolve, 0));
  const handle = file.open(mode);
  try {
    return await callback(handle);
  } finally {
    handle.close();
  }
}
