import { deleteDatabaseAsync, openDatabaseAsync } from "expo-sqlite";

/** An undefined `directory` selects expo-sqlite's default directory. */
export const sqlite = {
  openConnection: (name, directory) => openDatabaseAsync(name, undefined, directory),
  deleteDatabase: (name, directory) => deleteDatabaseAsync(name, directory),
};
