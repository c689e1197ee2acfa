export const VESSEL_TABLES = `
CREATE TABLE settings (
  name TEXT PRIMARY KEY,
  value TEXT NOT NULL CHECK (json_valid(value))
) STRICT;

CREATE TABLE vessels (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL CHECK (name <> ''),
  imo TEXT CHECK (length(imo) = 7),
  type TEXT,
  flag TEXT,
  grossTonnage REAL CHECK (grossTonnage > 0),
  mainEngineSummary TEXT,
  isPreferredWritable INTEGER NOT NULL DEFAULT 0 CHECK (isPreferredWritable IN (0, 1)),
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL
) STRICT;

-- The vessels that the user picked come first, then the oldest. LIMIT -1 means no limit.
CREATE VIEW writableVessels AS
  SELECT id FROM vessels
  ORDER BY isPreferredWritable DESC, createdAt, rowid
  LIMIT (SELECT vesselLimit FROM entitlement);
`;
