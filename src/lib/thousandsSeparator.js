import { formatFieldText, formatNumber, parseDecimal } from "./numbers";

const THOUSANDS_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** Units whose large figures are never written with three decimals. */
const WHOLE_NUMBER_UNITS = new Set(["h", "kW", "rpm"]);

/** Units whose figures are commonly written with three decimals, such as 12.345 m³ or 1.375 in. */
const THREE_DECIMAL_UNITS = new Set([
  ...["m", "km", "in", "m²", "in²", "m³", "m³/h"],
  ...["t", "LT", "ST", "t/m³", "kg/L", "lb/US gal"],
  ...["bar", "kgf/cm²", "MPa", "atm", "MW", "tf", "kN·m"],
  ...["cSt", "cP", "St", "P", "Pa·s"],
]);

/**
 * Returns an error message when the separator in `input`, as in "2,500", can be a thousands
 * separator in a field of this `unit` and `max`. Otherwise returns undefined.
 */
export function findThousandsError(input, { unit, max }) {
  if (typeof input !== "string") return undefined;
  const text = input.trim().replace(/^[-+]/, "");
  if (!THOUSANDS_PATTERN.test(text)) return undefined;
  // In a three-decimal unit a point is always decimal, because the app prints such figures itself.
  if (THREE_DECIMAL_UNITS.has(unit) && text.includes(".")) return undefined;

  const groupedValue = Number(text.replace(/[.,]/, ""));
  const canBeGrouped = WHOLE_NUMBER_UNITS.has(unit) ? max > 1000 : groupedValue <= max;
  if (!canBeGrouped) return undefined;
  return `${text} could mean ${groupedValue} or ${formatNumber(parseDecimal(text))}. Leave out a thousands separator, or add a 0 after decimals.`;
}

/** Like formatFieldText, but 1.125 gives "1.1250", which findThousandsError accepts. */
export function formatUnambiguousFieldText(value) {
  const text = formatFieldText(value);
  return THOUSANDS_PATTERN.test(text) ? `${text}0` : text;
}
