const DECIMAL_PATTERN = /^[-+]?(\d+[.,]?\d*|[.,]\d+)$/;
const MISSING_VALUE_TEXT = "–";
export const NO_BREAK_SPACE = "\u00A0";

/**
 * Parses a decimal written with a point or a comma. Returns null for blank text and NaN for
 * anything else, including grouped digits, exponents and trailing characters.
 */
export function parseDecimal(text) {
  const trimmedText = text.trim().replace("\u2212", "-");
  if (trimmedText === "") return null;
  if (!DECIMAL_PATTERN.test(trimmedText)) return NaN;
  // Adding 0 turns -0 into 0.
  return Number(trimmedText.replace(",", ".")) + 0;
}

/** Rounds half away from zero in decimal, so 1.005 gives 1.01 although its double is lower. */
export function roundToDecimals(value, decimalCount) {
  const scale = 10 ** decimalCount;
  const magnitude = Math.round(Number((Math.abs(value) * scale).toPrecision(15))) / scale;
  return value < 0 && magnitude > 0 ? -magnitude : magnitude;
}

/**
 * Formats with a point and no grouping; a null or undefined `value` gives a dash. Without
 * `decimalCount` it prints up to 6 decimals and drops trailing zeros.
 */
export function formatNumber(value, decimalCount) {
  if (value === null || value === undefined) return MISSING_VALUE_TEXT;
  if (decimalCount === undefined) return String(roundToDecimals(value, 6));
  return roundToDecimals(value, decimalCount).toFixed(decimalCount);
}

/** Joins a number and its unit with a no-break space. */
export function formatQuantity(value, unit, decimalCount) {
  const numberText = formatNumber(value, decimalCount);
  return unit ? `${numberText}${NO_BREAK_SPACE}${unit}` : numberText;
}

/** Returns field text that parses back to `value`; a missing value gives a blank field. */
export function formatFieldText(value) {
  if (value === null || value === undefined) return "";
  const [mantissa, exponent] = String(Math.abs(value)).split("e-");
  if (exponent === undefined) return String(value);
  // String() uses exponent notation below 1e-6, which parseDecimal rejects.
  return `${value < 0 ? "-" : ""}0.${"0".repeat(exponent - 1)}${mantissa.replace(".", "")}`;
}

export function toggleSign(fieldText) {
  return fieldText.startsWith("-") ? fieldText.slice(1) : `-${fieldText}`;
}

export function sumValues(values) {
  return values.reduce((total, value) => total + value, 0);
}

/** Like formatQuantity, with a plus sign before an increase. */
export function formatChange(value, unit, decimalCount) {
  // The floating-point error of a subtraction would otherwise decide how a half rounds.
  const change = value && roundToDecimals(value, 9);
  const sign = roundToDecimals(change ?? 0, decimalCount) > 0 ? "+" : "";
  return sign + formatQuantity(change, unit, decimalCount);
}

export function clampFraction(fraction) {
  return Math.min(Math.max(fraction, 0), 1);
}
