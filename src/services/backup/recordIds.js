export const UUID_SOURCE = "[\\da-f]{8}(?:-[\\da-f]{4}){3}-[\\da-f]{12}";

/** Returns the id of every row in those of `tables` that have an id column. */
export async function selectRowIds(reader, tables) {
  const idLists = [];
  for (const { name, columns } of tables) {
    if (!columns.some((column) => column.name === "id")) continue;
    idLists.push((await reader.selectRows(`SELECT id FROM ${name}`)).map((row) => row.id));
  }
  return idLists.flat();
}
