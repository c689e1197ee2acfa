export const ENTITLEMENT_TABLES = `
CREATE TABLE entitlement (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  vesselLimit INTEGER NOT NULL DEFAULT 1 CHECK (vesselLimit IN (1, 3, 5, 10, 15, -1)),
  orbUnlocked INTEGER NOT NULL DEFAULT 0 CHECK (orbUnlocked IN (0, 1)),
  purchaseRef TEXT,
  checkedAt TEXT,
  -- When the store first conclusively reported less than vesselLimit. It starts the grace period.
  missingSince TEXT
) STRICT;
INSERT INTO entitlement (id) VALUES (1);
`;
