/** Returns a CardList section whose title ends with its number of `rows`. */
export function buildCountedSection(label, rows) {
  return { key: label, title: `${label} · ${rows.length}`, data: rows };
}
