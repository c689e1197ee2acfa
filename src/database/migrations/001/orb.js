export const ORB_TABLES = `
CREATE TABLE orbEntries (
  id TEXT PRIMARY KEY,
  vesselId TEXT NOT NULL REFERENCES vessels (id) ON DELETE CASCADE,
  date TEXT NOT NULL CHECK (date IS date(date)),
  code TEXT NOT NULL CHECK (code IN ('A', 'B', 'C', 'D', 'E', 'F', 'G', 'H', 'I')),
  operation TEXT NOT NULL,
  items TEXT NOT NULL CHECK (json_valid(items)),
  tankDeltas TEXT NOT NULL CHECK (json_valid(tankDeltas)),
  -- Every tank that the entry names. These tanks cannot be deleted.
  tankIds TEXT NOT NULL CHECK (json_valid(tankIds)),
  status TEXT NOT NULL CHECK (status IN ('Draft', 'Transcribed'))
) STRICT;
CREATE INDEX orbEntriesByDate ON orbEntries (vesselId, date);
`;
