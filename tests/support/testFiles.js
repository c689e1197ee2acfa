import fs from "node:fs";
import path from "node:path";
import { fileURLToPath, pathToFileURL } from "node:url";

import { createTemporaryDirectory } from "./testSqlite";

/**
 * The files adapter on real files in a temporary directory. Set `freeBytes` to limit the reported
 * space. To inject a fault, set `onOperation` to a function that receives each method's name and
 * arguments, and throws.
 */
export function createTestFiles() {
  let containerPath = createTemporaryDirectory();
  const files = {
    freeBytes: 2 ** 36,
    onOperation: null,
    getDocumentUri: (...pathSegments) => buildUri(containerPath, "document", ...pathSegments),
    getCacheUri: (...pathSegments) => buildUri(containerPath, "cache", ...pathSegments),
    getFreeBytes: async () => files.freeBytes,
    /** Moves both directories with their contents, as an iOS app update does. */
    moveContainer() {
      const nextPath = path.join(createTemporaryDirectory(), "updated");
      fs.renameSync(containerPath, nextPath);
      containerPath = nextPath;
    },
  };
  for (const [methodName, runOperation] of Object.entries(OPERATIONS)) {
    files[methodName] = async (...parameters) => {
      files.onOperation?.(methodName, ...parameters);
      return runOperation(...parameters);
    };
  }
  OPERATIONS.createDirectory(files.getDocumentUri());
  OPERATIONS.createDirectory(files.getCacheUri());
  return files;
}

/** Writes `content`, text or bytes, without passing through `onOperation`. */
export function writeTestFile(uri, content) {
  fs.writeFileSync(prepareDestination(uri), content);
}

const OPERATIONS = {
  getFileSize: (uri) => fs.statSync(fileURLToPath(uri), { throwIfNoEntry: false })?.size ?? null,
  readBytes: (uri) => new Uint8Array(fs.readFileSync(fileURLToPath(uri))),
  writeBytes: writeTestFile,
  copyFile: (sourceUri, destinationUri) =>
    fs.copyFileSync(fileURLToPath(sourceUri), prepareDestination(destinationUri)),
  moveFile: (sourceUri, destinationUri) =>
    fs.renameSync(fileURLToPath(sourceUri), prepareDestination(destinationUri)),
  deleteFile: (uri) => fs.rmSync(fileURLToPath(uri), { force: true }),
  createDirectory(uri) {
    fs.mkdirSync(fileURLToPath(uri), { recursive: true });
  },
  listFileNames(uri) {
    if (!fs.existsSync(fileURLToPath(uri))) return [];
    const entries = fs.readdirSync(fileURLToPath(uri), { withFileTypes: true });
    return entries.filter((entry) => entry.isFile()).map((entry) => entry.name);
  },
  deleteDirectory: (uri) => fs.rmSync(fileURLToPath(uri), { recursive: true, force: true }),
};

function prepareDestination(uri) {
  const filePath = fileURLToPath(uri);
  fs.mkdirSync(path.dirname(filePath), { recursive: true });
  return filePath;
}

function buildUri(...pathSegments) {
  return pathToFileURL(path.join(...pathSegments)).href;
}
