import { Directory, File, Paths } from "expo-file-system";

/**
 * Every `uri` is an absolute file:// URI. Never store one, because iOS moves the app's directories
 * on update. Copying, moving and writing create the parent directory and replace an existing file.
 */
export const files = {
  /** `pathSegments` are plain names or relative paths, without percent-encoding. */
  getDocumentUri: (...pathSegments) => Paths.join(Paths.document, ...pathSegments),
  getCacheUri: (...pathSegments) => Paths.join(Paths.cache, ...pathSegments),
  /** Android can overstate this value, so a write can still fail. */
  getFreeBytes: async () => Paths.availableDiskSpace,
  getFileSize,
  readBytes: async (uri) => new File(uri).bytes(),
  writeBytes: async (uri, bytes) => (await prepareDestination(uri)).write(bytes),
  copyFile: async (sourceUri, destinationUri) =>
    new File(sourceUri).copy(await prepareDestination(destinationUri), { overwrite: true }),
  moveFile: async (sourceUri, destinationUri) =>
    new File(sourceUri).move(await prepareDestination(destinationUri), { overwrite: true }),
  deleteFile: async (uri) => deleteIfPresent(new File(uri)),
  createDirectory,
  listFileNames,
  deleteDirectory: async (uri) => deleteIfPresent(new Directory(uri)),
};

/** Returns the size in bytes, or null when the file does not exist. */
async function getFileSize(uri) {
  const file = new File(uri);
  return file.exists ? file.size : null;
}

async function createDirectory(uri) {
  await new Directory(uri).create({ intermediates: true, idempotent: true });
}

/** Omits subdirectories. A missing directory gives an empty list. */
async function listFileNames(uri) {
  const directory = new Directory(uri);
  if (!directory.exists) return [];
  return directory
    .list()
    .filter((entry) => entry instanceof File)
    .map((file) => file.name);
}

async function prepareDestination(uri) {
  const file = new File(uri);
  await createDirectory(file.parentDirectory.uri);
  return file;
}

async function deleteIfPresent(entry) {
  if (entry.exists) await entry.delete();
}
