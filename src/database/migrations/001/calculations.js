export const CALCULATION_TABLES = `
CREATE TABLE calculations (
  id TEXT PRIMARY KEY,
  vesselId TEXT NOT NULL REFERENCES vessels (id) ON DELETE CASCADE,
  kind TEXT NOT NULL,
  title TEXT NOT NULL CHECK (title <> ''),
  inputs TEXT NOT NULL CHECK (json_valid(inputs)),
  outputs TEXT NOT NULL CHECK (json_valid(outputs)),
  resultText TEXT NOT NULL,
  searchText TEXT NOT NULL DEFAULT '',
  updatedAt TEXT NOT NULL
) STRICT;
CREATE INDEX calculationsByVessel ON calculations (vesselId, updatedAt);
`;
