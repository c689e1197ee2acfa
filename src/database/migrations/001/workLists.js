export const WORK_LIST_TABLES = `
CREATE TABLE workLists (
  id TEXT PRIMARY KEY,
  vesselId TEXT NOT NULL REFERENCES vessels (id) ON DELETE CASCADE,
  name TEXT NOT NULL CHECK (name <> ''),
  createdAt TEXT NOT NULL
) STRICT;
CREATE INDEX workListsByVessel ON workLists (vesselId, createdAt);

CREATE TABLE tasks (
  id TEXT PRIMARY KEY,
  listId TEXT NOT NULL REFERENCES workLists (id) ON DELETE CASCADE,
  libraryJobId TEXT,
  machineryId TEXT REFERENCES machinery (id) ON DELETE SET NULL,
  text TEXT NOT NULL CHECK (text <> ''),
  status TEXT NOT NULL CHECK (status IN ('Pending', 'InProgress', 'Done')),
  doneOn TEXT CHECK (doneOn IS date(doneOn)),
  loggedEntryId TEXT REFERENCES logEntries (id) ON DELETE SET NULL,
  sortIndex INTEGER NOT NULL
) STRICT;
CREATE INDEX tasksByList ON tasks (listId, status);
CREATE INDEX unloggedTasks ON tasks (listId) WHERE loggedEntryId IS NULL;
CREATE INDEX tasksByMachinery ON tasks (machineryId) WHERE machineryId IS NOT NULL;
CREATE INDEX tasksByLoggedEntry ON tasks (loggedEntryId) WHERE loggedEntryId IS NOT NULL;
`;
