export const ORB_TABLES = `
CREATE TABLE orbEntries (
  id TEXT PRIMARY KEY,
  vesselId TEXT NOT NULL REFERENCES vessels (id) ON DELETE CASCADE,
  -- The day of bookedAt in the entry's own time zone.
  date TEXT NOT NULL CHECK (date IS date(date)),
  code TEXT NOT NULL CHECK (code IN ('A', 'B', 'C', 'D', 'E', 'F', 'G', 'H', 'I')),
  operation TEXT NOT NULL,
  -- occurredAt orders the tank events and bookedAt orders the book. They differ for a missed entry.
  occurredAt TEXT NOT NULL,
  bookedAt TEXT NOT NULL,
  startedAt TEXT,
  stoppedAt TEXT,
  summary TEXT NOT NULL,
  input TEXT NOT NULL CHECK (json_valid(input)),
  -- The printed blocks. Only saving the entry again changes them.
  items TEXT NOT NULL CHECK (json_valid(items)),
  tankDeltas TEXT NOT NULL CHECK (json_valid(tankDeltas)),
  -- Each tank's name, capacity and contents as they were when the entry was saved.
  tankChanges TEXT NOT NULL CHECK (json_valid(tankChanges)),
  -- Every tank that the entry names. These tanks cannot be deleted.
  tankIds TEXT NOT NULL CHECK (json_valid(tankIds)),
  -- The tanks for which the entry prints item C 11.3.
  inventoryTankIds TEXT NOT NULL CHECK (json_valid(inventoryTankIds)),
  status TEXT NOT NULL CHECK (status IN ('Draft', 'Transcribed'))
) STRICT;
CREATE INDEX orbEntriesByDate ON orbEntries (vesselId, date, bookedAt);
CREATE INDEX orbEntriesByStatus ON orbEntries (vesselId, status, bookedAt);
CREATE INDEX orbEntriesByOperation ON orbEntries (vesselId, operation, occurredAt);
CREATE INDEX orbEntriesByStop ON orbEntries (vesselId, stoppedAt);
CREATE INDEX orbInventories ON orbEntries (vesselId, occurredAt) WHERE inventoryTankIds <> '[]';

CREATE TABLE orbSettings (
  id TEXT PRIMARY KEY,
  vesselId TEXT NOT NULL UNIQUE REFERENCES vessels (id) ON DELETE CASCADE,
  timeBasis TEXT NOT NULL CHECK (timeBasis IN ('UTC', 'LT')),
  separatorRateM3PerH REAL CHECK (separatorRateM3PerH > 0),
  incineratorRateLPerH REAL CHECK (incineratorRateLPerH > 0),
  boilerRateLPerH REAL CHECK (boilerRateLPerH > 0)
) STRICT;
`;
