/**
 * Writes the tank events of one user action, inside the caller's vessel transaction.
 *
 * Each of `events` is `{ tankId, kind, isMeasurement, volumeM3, description, occurredAt, reading? }`,
 * with `occurredAt` as a UTC ISO string. Within one minute they apply in array order.
 *
 * `source` is `{ columnName, id }` for the owning record: calculationId, orbEntryId,
 * soundingRoundId or bunkerSurveyId. Its earlier events are replaced and keep their insertion
 * order, so an edit cannot move a delta past a sounding of the same minute.
 */
export async function writeTankEvents(transaction, { createId, events, source }) {
  const batchIndex = await getBatchIndex(transaction, source);
  if (source) {
    await transaction.runStatement(`DELETE FROM tankEvents WHERE ${source.columnName} = ?`, [
      source.id,
    ]);
  }
  for (const [eventIndex, event] of events.entries()) {
    await transaction.insertRow("tankEvents", {
      id: createId(),
      tankId: event.tankId,
      kind: event.kind,
      isMeasurement: event.isMeasurement,
      volumeM3: event.volumeM3,
      description: event.description,
      reading: JSON.stringify(event.reading ?? null),
      occurredAt: event.occurredAt,
      sortMinute: event.kind === "opening" ? "" : event.occurredAt.slice(0, 16),
      batchIndex,
      eventIndex,
      ...(source && { [source.columnName]: source.id }),
    });
  }
}

/** Returns the batchIndex of the events of `source`, or the next unused one. */
export async function getBatchIndex(reader, source) {
  if (source) {
    const existingEvent = await reader.selectRow(
      `SELECT batchIndex FROM tankEvents WHERE ${source.columnName} = ?`,
      [source.id],
    );
    if (existingEvent) return existingEvent.batchIndex;
  }
  const { batchIndex } = await reader.selectRow(
    "SELECT coalesce(max(batchIndex), 0) + 1 AS batchIndex FROM tankEvents",
  );
  return batchIndex;
}
