import { formatNumber, NO_BREAK_SPACE } from "@/src/lib/numbers";
import { getFieldErrors } from "@/src/lib/schemas";

import { formatSignificant, substituteFigures, substituteTerms } from "./formulaText";

/**
 * Evaluates the form `values` of a calculator definition. Returns `errors` by field name, the
 * props of the result `panel`, `tableRows`, and a `result` that is null while an input is invalid.
 */
export function evaluateCalculator(calculator, values) {
  const { data: inputs, error } = calculator.schema.safeParse(values);
  if (error) {
    return {
      errors: getFieldErrors(error),
      ...formatOutputs(calculator, values, {}),
      result: null,
    };
  }

  const outputs = calculator.calculateOutputs(inputs);
  const figures = { ...outputs, ...inputs };
  return {
    errors: {},
    ...formatOutputs(calculator, values, outputs),
    result: {
      outputs,
      resultText: buildResultText(calculator, values, outputs),
      steps: buildSteps(calculator, { inputs, outputs, figures }),
      warning: calculator.findWarning?.(figures) ?? null,
    },
  };
}

function formatOutputs(calculator, values, outputs) {
  const [mainOutput, ...detailOutputs] = getPanelOutputs(calculator, values);
  const isEstimate = resolveProperty(calculator.isEstimate, values);

  function buildRow(output) {
    return { label: output.label, value: formatOutput(output, outputs, values) };
  }

  return {
    panel: {
      label: isEstimate ? `${mainOutput.label} (estimate)` : mainOutput.label,
      value: formatOutputNumber(mainOutput, outputs),
      unit: resolveProperty(mainOutput.unit, values),
      details: detailOutputs.map(buildRow),
    },
    tableRows: findOutputs(calculator, calculator.tableNames ?? []).map(buildRow),
  };
}

function buildResultText(calculator, values, outputs) {
  const [mainOutput] = getPanelOutputs(calculator, values);
  const text = formatOutput(mainOutput, outputs, values);
  if (resolveProperty(calculator.isEstimate, values)) return `est. ${text}`;
  return mainOutput.unit ? text : `${mainOutput.label} ${text}`;
}

function buildSteps(calculator, { inputs, outputs, figures }) {
  const variables = [...calculator.fields, ...calculator.outputs];
  return calculator.outputs.flatMap((output) => {
    const formula = resolveProperty(output.formula, figures);
    const method = resolveProperty(output.method, figures);
    if (outputs[output.name] === null || !(formula || method)) return [];

    const figureLine = substituteFigures(formula ?? method, { inputs, outputs });
    return {
      label: output.term ? `${output.label}, ${output.term}` : output.label,
      expression: formula ? `${substituteTerms(formula, variables)}\n= ${figureLine}` : figureLine,
      result: formatOutput(output, outputs, figures),
    };
  });
}

function getPanelOutputs(calculator, values) {
  return findOutputs(calculator, resolveProperty(calculator.resultNames, values));
}

function findOutputs(calculator, names) {
  return names.map((name) => calculator.outputs.find((output) => output.name === name));
}

function formatOutput(output, outputs, values) {
  const numberText = formatOutputNumber(output, outputs);
  const unit = resolveProperty(output.unit, values);
  return unit ? `${numberText}${NO_BREAK_SPACE}${unit}` : numberText;
}

function formatOutputNumber({ name, decimalCount }, outputs) {
  if (decimalCount === undefined && name in outputs) return formatSignificant(outputs[name]);
  return formatNumber(outputs[name], decimalCount);
}

/** A definition's property is a constant, or a function when it depends on `values`. */
function resolveProperty(property, values) {
  return typeof property === "function" ? property(values) : property;
}
