import { formatNumber, formatQuantity, roundToDecimals } from "@/src/lib/numbers";
import { createNumberSchema } from "@/src/lib/schemas";
import { getBalanceStatus } from "@/src/lib/tankBalance";
import { getTankContent } from "@/src/lib/tankContents";
import { findThousandsError } from "@/src/lib/thousandsSeparator";

export const TRANSFER_KIND = "transfer";

export const TRANSFER_NOTES = [
  "The same volume leaves one tank and enters the other, with no temperature correction.",
  "Save to vessel keeps the figures and changes no balance. Record transfer changes both balances, once.",
  "A tank in an IOPP section changes only by a sounding or an ORB entry.",
];

const quantitySchema = createNumberSchema({
  min: 0.001,
  max: 100_000,
  unit: "m³",
  requiredMessage: "Enter the quantity.",
});

/**
 * Evaluates the transfer form against `tanks`, whose `balanceM3` is the balance before the transfer.
 * Returns `errors` by field name and a `transfer` that is null while there is one. Its `source` and
 * `destination` are `{ tank, beforeM3, afterM3 }`, with null volumes for a tank that is not sounded.
 */
export function evaluateTransfer(tanks, values) {
  const sourceTank = tanks.find((tank) => tank.id === values.sourceTankId);
  const destinationTank = tanks.find((tank) => tank.id === values.destinationTankId);
  const { data: quantityM3, error } = quantitySchema.safeParse(values.quantityM3);
  const quantityError =
    findThousandsError(values.quantityM3, { unit: "m³", max: sourceTank?.capacityM3 ?? 0 }) ??
    error?.issues[0].message;

  const errors = {};
  if (!sourceTank) errors.sourceTankId = "Choose the tank to take from.";
  if (!destinationTank) errors.destinationTankId = "Choose the tank to fill.";
  else if (destinationTank === sourceTank) errors.destinationTankId = "Choose two different tanks.";
  if (quantityError) errors.quantityM3 = quantityError;
  if (Object.keys(errors).length > 0) return { errors, transfer: null };

  const source = applyChange(sourceTank, -quantityM3);
  const destination = applyChange(destinationTank, quantityM3);
  return { errors, transfer: { quantityM3, source, destination } };
}

/** Returns the `outputs` and `resultText` to save, and the `steps` of the working. */
export function buildTransferResult({ quantityM3, source, destination }) {
  return {
    outputs: {
      quantityM3,
      sourceBeforeM3: source.beforeM3,
      sourceAfterM3: source.afterM3,
      destinationBeforeM3: destination.beforeM3,
      destinationAfterM3: destination.afterM3,
    },
    resultText: formatQuantity(quantityM3, "m³", 3),
    steps: [
      buildBalanceStep(source, { direction: "From", operator: "−", quantityM3 }),
      buildBalanceStep(destination, { direction: "To", operator: "+", quantityM3 }),
    ],
  };
}

export function listTransferWarnings({ quantityM3, source, destination }) {
  const warnings = [source, destination].map(({ tank, afterM3 }) =>
    afterM3 === null
      ? describeCapacityWarning(tank, quantityM3)
      : describeBalanceWarning(tank, afterM3),
  );
  if (source.tank.content !== destination.tank.content) {
    const labels = [source, destination].map(({ tank }) => getTankContent(tank.content).label);
    warnings.push(`The tanks have different contents: ${labels.join(" and ")}.`);
  }
  return warnings.filter(Boolean);
}

/** Returns why the transfer cannot be recorded, or null when neither tank is in an IOPP section. */
export function describeIoppRefusal({ source, destination }) {
  const ioppTank = [source.tank, destination.tank].find((tank) => tank.ioppSection);
  if (!ioppTank) return null;
  return `${ioppTank.name} is an IOPP tank. Its balance changes only by a sounding or an ORB entry.`;
}

/** Rounds to the millilitre, as the tanksWithBalance view does. */
function applyChange(tank, changeM3) {
  const beforeM3 = tank.balanceM3;
  return {
    tank,
    beforeM3,
    afterM3: beforeM3 === null ? null : roundToDecimals(beforeM3 + changeM3, 6),
  };
}

/** For a tank that is not sounded, whose only known limit is its capacity. */
function describeCapacityWarning({ name, capacityM3 }, quantityM3) {
  if (quantityM3 <= capacityM3) return null;
  return `${name} holds only ${formatQuantity(capacityM3, "m³")} when full.`;
}

function describeBalanceWarning(tank, afterM3) {
  const status = getBalanceStatus({ ...tank, balanceM3: afterM3 });
  const afterText = formatQuantity(afterM3, "m³", 3);
  if (status === "belowZero") return `${tank.name} goes below 0, to ${afterText}.`;
  if (status !== "aboveCapacity") return null;
  return `${tank.name} goes above its capacity of ${formatQuantity(tank.capacityM3, "m³")}, to ${afterText}.`;
}

function buildBalanceStep({ tank, beforeM3, afterM3 }, { direction, operator, quantityM3 }) {
  const label = `${direction} ${tank.name}`;
  if (beforeM3 === null) return { label, result: "Not sounded" };
  return {
    label,
    expression: `Before ${operator} Quantity\n= ${formatNumber(beforeM3)} ${operator} ${formatNumber(quantityM3)}`,
    result: formatQuantity(afterM3, "m³", 3),
  };
}
