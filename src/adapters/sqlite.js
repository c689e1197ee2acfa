import { deleteDatabaseAsync, openDatabaseAsync } from "expo-sqlite";

/** `name` is a file name in expo-sqlite's default directory. Opening creates a missing file. */
export const sqlite = {
  openConnection: (name) => openDatabaseAsync(name),
  openFileConnection,
  deleteDatabase: (name) => deleteDatabaseAsync(name),
};

/** Both platforms join the two parts and parse them as a URI, so the file:// `uri` stays encoded. */
function openFileConnection(uri) {
  const nameIndex = uri.lastIndexOf("/") + 1;
  return openDatabaseAsync(uri.slice(nameIndex), undefined, uri.slice(0, nameIndex));
}
