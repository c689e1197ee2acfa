import { createNumberSchema } from "@/src/lib/schemas";

/** Units whose figures are commonly written with three decimals, such as 12.345 m³ or 1.375 in. */
const THREE_DECIMAL_UNITS = new Set([
  ...["m", "km", "in", "m²", "in²", "m³", "m³/h"],
  ...["t", "LT", "ST", "t/m³", "kg/L", "lb/US gal"],
  ...["bar", "kgf/cm²", "MPa", "atm", "MW", "tf", "kN·m"],
  ...["cSt", "cP", "St", "P", "Pa·s"],
]);

const ungroupedNumberSchema = createNumberSchema({ min: 0, max: Infinity, rejectsThousands: true });

/**
 * Returns an error message when the separator in `input`, as in "2,500", can be a thousands
 * separator in a field of this `unit` and `max`. Otherwise returns undefined.
 */
export function findThousandsError(input, { unit, max }) {
  if (typeof input !== "string") return undefined;
  const magnitudeText = input.trim().replace(/^[-+]/, "");
  if (!/\d[.,]\d{3}$/.test(magnitudeText) || !canBeGrouped(magnitudeText, { unit, max }))
    return undefined;
  return ungroupedNumberSchema.safeParse(magnitudeText).error?.issues[0].message;
}

/** In a three-decimal unit a point is always decimal, because the app prints such figures itself. */
function canBeGrouped(text, { unit, max }) {
  if (!THREE_DECIMAL_UNITS.has(unit)) return max > 1000;
  return text.includes(",") && Number(text.replace(",", "")) <= max;
}
