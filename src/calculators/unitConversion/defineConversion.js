import UNITS_BY_QUANTITY from "@/src/data/units.json";
import { formatFieldText, roundToDecimals } from "@/src/lib/numbers";
import { capitalizeText } from "@/src/lib/text";

import { defineCalculator } from "../defineCalculator";

// The first unit of a quantity is its base: base value = (value − offset) × factor. A dynamic
// viscosity (`isDynamic`) is also divided by the density in t/m³.

export const MAX_CONVERSION_VALUE = 1e9;
const ROUNDING_NOTE = "Results are rounded to 7 significant digits, for display only.";

/** Defines the converter of `quantity`, a key of units.json. `valueField` extends that field. */
export function defineConversion({
  quantity,
  icon,
  valueField,
  extraFields = [],
  findOutputErrors,
  notes = [],
}) {
  const units = UNITS_BY_QUANTITY[quantity];
  const unitsById = Object.fromEntries(units.map((unit) => [unit.id, unit]));
  const options = units.map(({ id, label, symbol }) => ({ value: id, label, detail: symbol }));
  const symbols = units.map((unit) => unit.symbol);
  const [baseUnit, defaultTargetUnit] = units;

  function calculateOutputs(inputs) {
    const baseValue = convertToBase(unitsById[inputs.fromUnit], inputs);
    const valuesByUnit = Object.fromEntries(
      units.map((unit) => [unit.id, convertFromBase(unit, baseValue, inputs)]),
    );
    return { value: valuesByUnit[inputs.toUnit], baseValue, ...valuesByUnit };
  }

  return defineCalculator({
    id: `${quantity}Conversion`,
    title: `${capitalizeText(quantity)} units`,
    description: symbols.slice(0, 5).join(", "),
    icon,
    keywords: ["convert", ...symbols, ...units.map((unit) => unit.label)].join(" "),
    fields: [
      {
        name: "value",
        label: "Value",
        getUnit: ({ fromUnit }) => unitsById[fromUnit].symbol,
        min: 0,
        max: MAX_CONVERSION_VALUE,
        ...valueField,
      },
      ...extraFields,
      { name: "fromUnit", label: "From", options },
      { name: "toUnit", label: "To", options, defaultValue: defaultTargetUnit.id },
    ],
    findErrors: findOutputErrors && ((inputs) => findOutputErrors(calculateOutputs(inputs))),
    calculateOutputs,
    outputs: [
      {
        name: "baseValue",
        label: `Value in ${baseUnit.symbol}`,
        unit: baseUnit.symbol,
        formula: ({ fromUnit }) =>
          fromUnit === baseUnit.id ? null : buildToBaseFormula(unitsById[fromUnit]),
      },
      {
        name: "value",
        label: capitalizeText(quantity),
        unit: ({ toUnit }) => unitsById[toUnit].symbol,
        formula: ({ toUnit }) => buildFromBaseFormula(unitsById[toUnit]),
      },
      ...units.map(({ id, label, symbol }) => ({ name: id, label, unit: symbol })),
    ],
    resultNames: ["value"],
    tableNames: units.map((unit) => unit.id),
    notes: [...notes, ROUNDING_NOTE],
  });
}

function convertToBase({ factor, offset, isDynamic }, { value, densityTPerM3 }) {
  if (offset) return (value - offset) * factor;
  return isDynamic ? (value * factor) / densityTPerM3 : value * factor;
}

function convertFromBase({ factor, offset, isDynamic }, baseValue, { densityTPerM3 }) {
  // Rounding removes the binary error that an offset leaves where the exact result is 0.
  if (offset) return roundToDecimals(baseValue / factor + offset, 9);
  return isDynamic ? (baseValue / factor) * densityTPerM3 : baseValue / factor;
}

function buildToBaseFormula({ factor, offset, isDynamic }) {
  if (offset) return `({value} − ${offset}) × ${formatFactor(factor)}`;
  return `{value} × ${formatFactor(factor)}${isDynamic ? " / {densityTPerM3}" : ""}`;
}

function buildFromBaseFormula({ factor, offset, isDynamic }) {
  if (offset) return `{baseValue} / ${formatFactor(factor)} + ${offset}`;
  return `{baseValue} / ${formatFactor(factor)}${isDynamic ? " × {densityTPerM3}" : ""}`;
}

function formatFactor(factor) {
  return formatFieldText(Number(factor.toPrecision(10)));
}
