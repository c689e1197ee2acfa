export const SURVEY_TABLES = `
CREATE TABLE soundingRounds (
  id TEXT PRIMARY KEY,
  vesselId TEXT NOT NULL REFERENCES vessels (id) ON DELETE CASCADE,
  -- Field text until the round is saved. A saved round's readings are its tank events.
  draft TEXT NOT NULL CHECK (json_valid(draft)),
  savedAt TEXT,
  CHECK ((savedAt IS NULL) = (draft <> 'null'))
) STRICT;
CREATE INDEX soundingRoundsByVessel ON soundingRounds (vesselId, savedAt);

CREATE TABLE bunkerSurveys (
  id TEXT PRIMARY KEY,
  vesselId TEXT NOT NULL REFERENCES vessels (id) ON DELETE CASCADE,
  -- Field text; JSON null until the first edit.
  inputs TEXT NOT NULL DEFAULT 'null' CHECK (json_valid(inputs)),
  -- Every name and figure of a finished survey, so that it depends on no other row.
  result TEXT NOT NULL DEFAULT 'null' CHECK (json_valid(result)),
  createdAt TEXT NOT NULL,
  finishedAt TEXT,
  CHECK ((finishedAt IS NULL) = (result = 'null'))
) STRICT;
CREATE INDEX bunkerSurveysByVessel ON bunkerSurveys (vesselId, finishedAt IS NULL, createdAt);
`;
