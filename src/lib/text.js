const COMBINING_MARK_PATTERN = /[\u0300-\u036f\u0591-\u05c7\u064b-\u065f]/g;

/** Lowercase letters that Unicode does not decompose into a base letter and a mark. */
const BASE_LETTERS = { ø: "o", ł: "l", đ: "d", ħ: "h", ı: "i", ß: "ss", æ: "ae", œ: "oe", ς: "σ" };
const BASE_LETTER_PATTERN = new RegExp(`[${Object.keys(BASE_LETTERS).join("")}]`, "g");

/** Removes case and accents. Stored `searchText` columns and search queries both use it. */
export function normalizeSearchText(text) {
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(COMBINING_MARK_PATTERN, "")
    .replace(BASE_LETTER_PATTERN, (letter) => BASE_LETTERS[letter]);
}

export function splitSearchTerms(query) {
  return normalizeSearchText(query).split(/\s+/).filter(Boolean);
}

export function formatCount(count, singularNoun, pluralNoun = `${singularNoun}s`) {
  return `${count} ${count === 1 ? singularNoun : pluralNoun}`;
}

/** Joins the non-empty `parts` of a subtitle with a middle dot. */
export function joinDetails(parts) {
  return parts.filter(Boolean).join(" · ");
}

export function capitalizeText(text) {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

const NAME_COLLATOR = new Intl.Collator("en", { numeric: true, sensitivity: "base" });

/** Sorts "No.2" before "No.10". */
export function compareNames(firstName, secondName) {
  return NAME_COLLATOR.compare(firstName, secondName);
}
