export const TANK_TABLES = `
CREATE TABLE tanks (
  id TEXT PRIMARY KEY,
  vesselId TEXT NOT NULL REFERENCES vessels (id) ON DELETE CASCADE,
  name TEXT NOT NULL CHECK (name <> ''),
  content TEXT NOT NULL CHECK (content IN (
    'HFO', 'VLSFO', 'MGO', 'LO', 'cylinder oil', 'sludge', 'bilge', 'oily water', 'fresh water', 'other'
  )),
  ioppSection TEXT CHECK (ioppSection IN ('3.1', '3.3')),
  ioppRef TEXT,
  capacityM3 REAL NOT NULL CHECK (capacityM3 > 0),
  mode TEXT NOT NULL CHECK (mode IN ('sounding', 'ullage')),
  referenceHeightCm REAL CHECK (referenceHeightCm > 0),
  sortIndex INTEGER NOT NULL,
  CHECK (mode = 'sounding' OR referenceHeightCm IS NOT NULL)
) STRICT;
CREATE INDEX tanksByVessel ON tanks (vesselId, sortIndex);

-- Separate from tanks, so that listing tanks reads no table.
CREATE TABLE soundingTables (
  tankId TEXT PRIMARY KEY REFERENCES tanks (id) ON DELETE CASCADE,
  rowCount INTEGER NOT NULL CHECK (rowCount >= 2),
  -- The levels were computed from printed ullages, so they follow the tank's reference height.
  isByUllage INTEGER NOT NULL DEFAULT 0 CHECK (isByUllage IN (0, 1)),
  calibration TEXT NOT NULL CHECK (json_valid(calibration)),
  trimTable TEXT NOT NULL CHECK (json_valid(trimTable)),
  heelTable TEXT NOT NULL CHECK (json_valid(heelTable))
) STRICT;

CREATE TABLE tankEvents (
  id TEXT PRIMARY KEY,
  tankId TEXT NOT NULL REFERENCES tanks (id) ON DELETE CASCADE,
  kind TEXT NOT NULL CHECK (kind IN ('opening', 'sounding', 'transfer', 'orb', 'survey')),
  -- A measurement sets the balance to volumeM3; any other event adds volumeM3 to it.
  isMeasurement INTEGER NOT NULL CHECK (isMeasurement IN (0, 1)),
  volumeM3 REAL NOT NULL,
  description TEXT NOT NULL,
  reading TEXT NOT NULL DEFAULT 'null' CHECK (json_valid(reading)),
  occurredAt TEXT NOT NULL,
  -- Events sort by sortMinute, then batchIndex (one per user action), then eventIndex.
  sortMinute TEXT NOT NULL CHECK (sortMinute = iif(kind = 'opening', '', substr(occurredAt, 1, 16))),
  batchIndex INTEGER NOT NULL,
  eventIndex INTEGER NOT NULL,
  calculationId TEXT REFERENCES calculations (id) ON DELETE CASCADE,
  orbEntryId TEXT REFERENCES orbEntries (id) ON DELETE CASCADE,
  soundingRoundId TEXT REFERENCES soundingRounds (id) ON DELETE CASCADE,
  bunkerSurveyId TEXT REFERENCES bunkerSurveys (id) ON DELETE CASCADE
) STRICT;
CREATE INDEX tankEventsInOrder ON tankEvents (tankId, sortMinute, batchIndex, eventIndex);
CREATE INDEX orbTankEventsInOrder ON tankEvents (tankId, sortMinute, batchIndex, eventIndex)
  WHERE orbEntryId IS NOT NULL;
CREATE INDEX roundTankEventsInOrder ON tankEvents (tankId, sortMinute, batchIndex, eventIndex)
  WHERE soundingRoundId IS NOT NULL;
CREATE INDEX tankEventsByBatch ON tankEvents (batchIndex);
CREATE INDEX tankEventsByCalculation ON tankEvents (calculationId) WHERE calculationId IS NOT NULL;
CREATE INDEX tankEventsByOrbEntry ON tankEvents (orbEntryId) WHERE orbEntryId IS NOT NULL;
CREATE INDEX tankEventsByRound ON tankEvents (soundingRoundId) WHERE soundingRoundId IS NOT NULL;
CREATE INDEX tankEventsBySurvey ON tankEvents (bunkerSurveyId) WHERE bunkerSurveyId IS NOT NULL;

-- balanceM3 is the latest measurement plus later deltas, and NULL without a measurement.
-- Rounding to the millilitre keeps binary error from flagging an empty tank as below 0.
CREATE VIEW tanksWithBalance AS
  SELECT
    tanks.*,
    coalesce(soundingTables.rowCount, 0) AS calibrationRowCount,
    round(measurement.volumeM3 + (
      SELECT total(volumeM3) FROM tankEvents
      WHERE tankId = tanks.id
        AND (sortMinute, batchIndex, eventIndex)
          > (measurement.sortMinute, measurement.batchIndex, measurement.eventIndex)
    ), 6) + 0.0 AS balanceM3,
    measurement.occurredAt AS measuredAt,
    lastEvent.kind AS lastEventKind,
    lastEvent.occurredAt AS lastEventAt
  FROM tanks
  LEFT JOIN soundingTables ON soundingTables.tankId = tanks.id
  LEFT JOIN tankEvents AS measurement ON measurement.rowid = (
    SELECT rowid FROM tankEvents WHERE tankId = tanks.id AND isMeasurement
    ORDER BY sortMinute DESC, batchIndex DESC, eventIndex DESC LIMIT 1
  )
  LEFT JOIN tankEvents AS lastEvent ON lastEvent.rowid = (
    SELECT rowid FROM tankEvents WHERE tankId = tanks.id
    ORDER BY sortMinute DESC, batchIndex DESC, eventIndex DESC LIMIT 1
  );
`;
