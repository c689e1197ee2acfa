const CACHE_NAME = "bedplate-files";

/** The files adapter on Cache Storage, which keeps its entries across reloads as SQLite does. */
export const browserFiles = {
  getDocumentUri: (...pathSegments) => buildUri("document", pathSegments),
  getCacheUri: (...pathSegments) => buildUri("cache", pathSegments),
  async getFreeBytes() {
    const { quota, usage } = await navigator.storage.estimate();
    return quota - usage;
  },
  getFileSize: async (uri) => (await findBlob(uri))?.size ?? null,
  readBytes: async (uri) => new Uint8Array(await (await readBlob(uri)).arrayBuffer()),
  writeBytes: (uri, bytes) => writeBlob(uri, new Blob([bytes])),
  copyFile,
  async moveFile(sourceUri, destinationUri) {
    await copyFile(sourceUri, destinationUri);
    await deleteFile(sourceUri);
  },
  deleteFile,
  // Cache Storage has no directories: a directory is the common prefix of its files' paths.
  async createDirectory() {},
  async listFileNames(uri) {
    const relativePaths = await listRelativePaths(uri);
    return relativePaths.filter((path) => !path.includes("/")).map(decodeURIComponent);
  },
  async deleteDirectory(uri) {
    for (const path of await listRelativePaths(uri)) await deleteFile(`${uri}/${path}`);
  },
};

export async function readBlob(uri) {
  const blob = await findBlob(uri);
  if (!blob) throw new Error(`File ${uri} does not exist`);
  return blob;
}

export async function writeBlob(uri, blob) {
  const cache = await caches.open(CACHE_NAME);
  await cache.put(getPath(uri), new Response(blob));
}

async function findBlob(uri) {
  const response = await caches.match(getPath(uri), { cacheName: CACHE_NAME });
  return response?.blob();
}

async function copyFile(sourceUri, destinationUri) {
  await writeBlob(destinationUri, await readBlob(sourceUri));
}

async function deleteFile(uri) {
  const cache = await caches.open(CACHE_NAME);
  await cache.delete(getPath(uri));
}

async function listRelativePaths(directoryUri) {
  const cache = await caches.open(CACHE_NAME);
  const prefix = `${getPath(directoryUri)}/`;
  const paths = (await cache.keys()).map((request) => getPath(request.url));
  return paths.filter((path) => path.startsWith(prefix)).map((path) => path.slice(prefix.length));
}

function buildUri(rootName, pathSegments) {
  const names = [rootName, ...pathSegments].flatMap((segment) => segment.split("/"));
  return `file:///${names.filter(Boolean).map(encodeURIComponent).join("/")}`;
}

function getPath(uri) {
  return new URL(uri).pathname;
}
