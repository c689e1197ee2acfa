import { parseDecimal } from "@/src/lib/numbers";
import { normalizeSearchText } from "@/src/lib/text";

// Every pattern here applies to the output of normalizeHeading.

export const HEADING_PATTERNS = {
  sounding: /sound|\bsndg?\b|level|gauge|depth|height|innage|\bdip\b|peil|sond/,
  ullage: /\bull|outage/,
  volume: /\bvol|capacity|content|inhalt/,
  evenKeel: /even ?keel/,
  trim: /trim|stern|\baft\b|head\b|\bfwd\b|\bfore\b|forward|\bbow\b/,
  heel: /heel|\blist\b|°(?! ?c)|\bdeg/,
  correction: /\bcorr/,
  weight: /weight|mass|\bton|\b(kg|mt|t)\b/,
  unused:
    /%|percent|^(fill|no\.?|#|row)$|\b[lvt]\.?c\.?g|\bcg[xyz]\b|inertia|moment|\b(fsm|imom|m4)\b|remark|\b(base|baseline|b\.?l)\b/,
  unsupportedUnit:
    /\b(ft3?|feet|inch|inches|usg|gal|gallons?|bbls?|barrels?)\b|\((in|["'′]+)\)|\bin$|^[^"'′″]+["'′″]+$/,
};

/** Positive is by the stern and to starboard, as stored. */
export const DIRECTION_PATTERNS = {
  trim: {
    positive: /stern|\baft\b|\d ?m? ?a\b/,
    negative: /head\b|\b(fwd|fore|forward|bow)\b|\d ?m? ?f\b/,
  },
  heel: { positive: /starboard|(\b|\d)(stbd?|sb|s)(\b|\d)/, negative: /(\b|\d)(port|ps|p)(\b|\d)/ },
};

const VOLUME_UNIT_PATTERNS = {
  L: /\b(l|ltr?s?|lit|liters?|litr[eo]s?|dm3)\b|cubic d/,
  "m³": /\b(m3|cbm|kl)\b|\bcu(\.|bic)? ?m/,
};
const LEVEL_UNIT_PATTERNS = {
  mm: /(\b|\d)mm\b|millimet/,
  cm: /(\b|\d)cms?\b|centimet/,
  // "M/V" and "M.E." are not units.
  m: /\b(m(?![./][a-z]\b)|mtrs?|meters?|metres?)\b/,
};

const ROLE_PATTERN_NAMES = ["sounding", "ullage", "volume", "trim"];
const FILLER_WORD_PATTERN = /^(at|by|in|of|m|even|keel|tank|net|gross|total|reading)$/;

/** Lowercases, separates "volume_m3" and "levelCm" into words, and spells units "m3", "cm", "mm". */
export function normalizeHeading(text) {
  return normalizeSearchText(text.replace(/([a-z]{2})([A-Z])/g, "$1 $2"))
    .replaceAll("_", " ")
    .replace(/\b([cm])[./]m\b/g, "$1m")
    .replace(/\bm(\^3|[?\uFFFD]|a3)/g, "m3");
}

export function findVolumeUnit(heading) {
  return findMatchingKey(VOLUME_UNIT_PATTERNS, heading);
}

export function findLevelUnit(heading) {
  // In "Sounding / trim (m)" and "cubic metres", the metres are not the level's.
  const levelHeading = heading.replace(/(trim|cubic|\bcu)\W*(in )?m[a-z]*/g, "");
  return findMatchingKey(LEVEL_UNIT_PATTERNS, levelHeading);
}

/** An unknown word can be a unit, as in "volume (hl)" or a heading in another language. */
export function hasUnknownWord(heading) {
  const words = heading.match(/[a-z\u00C0-\uFFFC]+/g) ?? [];
  return words.some(
    (word) =>
      !FILLER_WORD_PATTERN.test(word) &&
      !ROLE_PATTERN_NAMES.some((name) => HEADING_PATTERNS[name].test(word)),
  );
}

/** Returns the number in a cell such as "trim -0.5 m", null without one, and NaN for "?0.5". */
export function parseHeadingNumber(cell) {
  const numberText = cell.replace(/m3|[a-z]+\.?|, |[()[\]°=:@\s]/g, "");
  return /\d/.test(numberText) ? parseDecimal(numberText) : null;
}

function findMatchingKey(patterns, text) {
  return Object.keys(patterns).find((key) => patterns[key].test(text)) ?? null;
}
