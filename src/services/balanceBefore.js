// SQL fragments on tankEvents. Each needs a row named `position` with a tankId, sortMinute,
// batchIndex and orbEntryId, and ignores the events of that ORB entry ('' ignores none).

export const IS_EARLIER = `tankId = position.tankId AND orbEntryId IS NOT position.orbEntryId
  AND (sortMinute, batchIndex) < (position.sortMinute, position.batchIndex)`;

export const LATEST_ONLY = "ORDER BY sortMinute DESC, batchIndex DESC, eventIndex DESC LIMIT 1";

/** The balance just before `position`, or NULL without an earlier measurement. */
export const BALANCE_BEFORE = `(
  SELECT round(measurement.volumeM3 + (
    SELECT total(volumeM3) FROM tankEvents WHERE ${IS_EARLIER}
      AND (sortMinute, batchIndex, eventIndex)
        > (measurement.sortMinute, measurement.batchIndex, measurement.eventIndex)
  ), 6) + 0.0
  FROM tankEvents AS measurement WHERE ${IS_EARLIER} AND isMeasurement ${LATEST_ONLY}
)`;
