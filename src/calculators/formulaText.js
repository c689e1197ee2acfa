import { formatFieldText, formatNumber } from "@/src/lib/numbers";

// A template names inputs and outputs in braces: "2π × {speedRpm} / 60 × {torqueKnM}".
const PLACEHOLDER_PATTERN = /\{(\w+)\}/g;
const SIGNIFICANT_DIGIT_COUNT = 7;

/** Formats to 7 significant digits without an exponent. Integer digits are never rounded away. */
export function formatSignificant(value) {
  if (Math.abs(value) >= 10 ** SIGNIFICANT_DIGIT_COUNT) return formatNumber(value, 0);
  return formatFieldText(Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT)));
}

/** Replaces each placeholder with the `term`, or else the `label`, of its entry in `variables`. */
export function substituteTerms(template, variables) {
  return template.replace(PLACEHOLDER_PATTERN, (_placeholder, name) => {
    const { term, label } = variables.find((variable) => variable.name === name);
    return term ?? label;
  });
}

/** Replaces each placeholder with its figure. An input keeps every digit that was entered. */
export function substituteFigures(template, { inputs, outputs }) {
  return template.replace(PLACEHOLDER_PATTERN, (_placeholder, name) => {
    const text = name in inputs ? formatFieldText(inputs[name]) : formatSignificant(outputs[name]);
    return text.startsWith("-") ? `(${text})` : text;
  });
}
