/** Returns the stored JSON value of the setting `name`, or null. */
export async function readSetting(reader, name) {
  const row = await reader.selectRow("SELECT value FROM settings WHERE name = ?", [name]);
  return row ? JSON.parse(row.value) : null;
}

export function writeSetting(transaction, name, value) {
  return transaction.runStatement("INSERT OR REPLACE INTO settings (name, value) VALUES (?, ?)", [
    name,
    JSON.stringify(value),
  ]);
}

export function createSettingService({ database }) {
  return {
    getSetting: (name) => readSetting(database, name),
    setSetting: (name, value) =>
      database.runTransaction((transaction) => writeSetting(transaction, name, value)),
  };
}
