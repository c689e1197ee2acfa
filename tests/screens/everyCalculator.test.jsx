import { act, fireEvent, screen } from "@testing-library/react-native";

import CalculatorScreen from "@/app/calculations/CalculatorScreen";
import { CALCULATORS } from "@/src/calculators";

import { getExample } from "../support/calculatorExamples";
import { renderScreen } from "../support/renderScreen";
import { createTestVessel } from "../support/testWorkspace";

const FIRST_ROW = { limit: 1, offset: 0 };

function listExampleFields({ id, fields }) {
  const { values } = getExample(id);
  return fields
    .filter(({ name }) => name in values)
    .map(({ name, label }) => ({ label, text: values[name] }));
}

/** Returns the summary of the saved calculation. */
async function saveExample(workspace, calculator) {
  const { services, vesselId } = workspace;
  await renderScreen(workspace, CalculatorScreen, { calculatorId: calculator.id });
  // One act() for all fields renders the screen once.
  await act(async () => {
    for (const { label, text } of listExampleFields(calculator)) {
      fireEvent.changeText(screen.getByLabelText(label), text);
    }
  });
  await act(async () => fireEvent.press(screen.getByText("Save to vessel")));
  await screen.findByText("Update");
  await screen.unmountAsync();
  const [calculation] = await services.calculations.listCalculations(vesselId, "", FIRST_ROW);
  return calculation;
}

it.each(CALCULATORS)("opens, fills, saves and reopens $id", async (calculator) => {
  const workspace = await createTestVessel();
  const { id, kind, resultText } = await saveExample(workspace, calculator);

  await renderScreen(workspace, CalculatorScreen, { calculatorId: kind, calculationId: id });

  expect(resultText.replace(/\s/g, " ")).toBe(getExample(calculator.id).resultText);
  for (const { label, text } of listExampleFields(calculator)) {
    expect(await screen.findByLabelText(label)).toHaveDisplayValue(text);
  }
});
