export const LOGBOOK_TABLES = `
CREATE TABLE machinery (
  id TEXT PRIMARY KEY,
  vesselId TEXT NOT NULL REFERENCES vessels (id) ON DELETE CASCADE,
  category TEXT NOT NULL CHECK (category IN (
    'mainEngine', 'dieselGenerator', 'boiler', 'pump', 'separator', 'compressor',
    'freshWaterGenerator', 'refrigeration', 'auxiliary'
  )),
  name TEXT NOT NULL CHECK (name <> ''),
  make TEXT,
  model TEXT,
  serial TEXT,
  powerKw REAL CHECK (powerKw > 0),
  rpm REAL CHECK (rpm > 0),
  runningHours REAL CHECK (runningHours >= 0),
  notes TEXT,
  searchText TEXT NOT NULL DEFAULT ''
) STRICT;
CREATE INDEX machineryByVessel ON machinery (vesselId);

CREATE TABLE logEntries (
  id TEXT PRIMARY KEY,
  vesselId TEXT NOT NULL REFERENCES vessels (id) ON DELETE CASCADE,
  date TEXT NOT NULL CHECK (date IS date(date)),
  kind TEXT NOT NULL CHECK (kind IN (
    'activity', 'maintenance', 'outstanding', 'recommendation', 'watchNote'
  )),
  text TEXT NOT NULL CHECK (text <> ''),
  searchText TEXT NOT NULL,
  machineryId TEXT REFERENCES machinery (id) ON DELETE SET NULL,
  sourceTaskId TEXT REFERENCES tasks (id) ON DELETE SET NULL,
  resolvedOn TEXT CHECK (resolvedOn IS date(resolvedOn)),
  createdAt TEXT NOT NULL
) STRICT;
CREATE INDEX logEntriesByDate ON logEntries (vesselId, date, createdAt);
CREATE INDEX logEntriesByKind ON logEntries (vesselId, kind, date, resolvedOn);
CREATE INDEX logEntriesByMachinery ON logEntries (machineryId, date, createdAt)
  WHERE machineryId IS NOT NULL;
CREATE UNIQUE INDEX logEntriesByTask ON logEntries (sourceTaskId) WHERE sourceTaskId IS NOT NULL;
CREATE INDEX openLogEntries ON logEntries (vesselId, date, createdAt)
  WHERE kind = 'outstanding' AND resolvedOn IS NULL;
CREATE INDEX resolvedLogEntries ON logEntries (vesselId, resolvedOn) WHERE resolvedOn IS NOT NULL;

CREATE TABLE notes (
  id TEXT PRIMARY KEY,
  vesselId TEXT NOT NULL REFERENCES vessels (id) ON DELETE CASCADE,
  title TEXT NOT NULL CHECK (title <> ''),
  body TEXT,
  searchText TEXT NOT NULL,
  updatedAt TEXT NOT NULL
) STRICT;
CREATE INDEX notesByVessel ON notes (vesselId, updatedAt);
`;
