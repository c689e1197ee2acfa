export const RECORD_TABLES = `
-- A NULL vesselId marks a personal document or certificate.
CREATE TABLE documents (
  id TEXT PRIMARY KEY,
  vesselId TEXT REFERENCES vessels (id) ON DELETE CASCADE,
  category TEXT NOT NULL CHECK (category IN ('manual', 'certificate', 'photo', 'personnel', 'other')),
  title TEXT NOT NULL CHECK (title <> ''),
  searchText TEXT NOT NULL,
  -- Relative to the app's document directory: archive/<uuid>.<extension>
  fileUri TEXT NOT NULL UNIQUE,
  mime TEXT NOT NULL,
  sizeBytes INTEGER NOT NULL CHECK (sizeBytes >= 0),
  addedAt TEXT NOT NULL
) STRICT;
CREATE INDEX documentsByVessel ON documents (vesselId, addedAt);

CREATE TABLE certificates (
  id TEXT PRIMARY KEY,
  vesselId TEXT REFERENCES vessels (id) ON DELETE CASCADE,
  category TEXT NOT NULL,
  title TEXT NOT NULL CHECK (title <> ''),
  number TEXT,
  issued TEXT NOT NULL CHECK (issued IS date(issued)),
  expires TEXT CHECK (expires IS date(expires) AND expires >= issued),
  nextSurveyDue TEXT CHECK (nextSurveyDue IS date(nextSurveyDue)),
  renewalStatus TEXT NOT NULL DEFAULT 'notStarted'
    CHECK (renewalStatus IN ('notStarted', 'booked', 'submitted')),
  documentId TEXT REFERENCES documents (id) ON DELETE SET NULL,
  reminderOn INTEGER NOT NULL DEFAULT 0 CHECK (reminderOn IN (0, 1)),
  reminderDaysBefore INTEGER NOT NULL DEFAULT 30 CHECK (reminderDaysBefore >= 0)
) STRICT;
CREATE INDEX certificatesByExpiry ON certificates (vesselId, expires);
CREATE INDEX certificatesByDocument ON certificates (documentId) WHERE documentId IS NOT NULL;

-- What this phone's operating system was asked to deliver. It is not part of a backup or an export.
CREATE TABLE deviceReminders (
  certificateId TEXT PRIMARY KEY REFERENCES certificates (id) ON DELETE CASCADE,
  -- The certificate's expires minus reminderDaysBefore, when the reminder was scheduled.
  dueDay TEXT NOT NULL,
  deliverAt TEXT NOT NULL,
  title TEXT NOT NULL,
  body TEXT NOT NULL
) STRICT;

CREATE TABLE profile (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  name TEXT,
  rank TEXT,
  cocGrade TEXT
) STRICT;
INSERT INTO profile (id) VALUES (1);
`;
