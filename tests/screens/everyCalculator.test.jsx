import { act, fireEvent, screen } from "@testing-library/react-native";

import { CALCULATOR_CATEGORIES } from "@/src/calculators";
import { FUEL_QUANTITY_CATEGORY } from "@/src/calculators/tools";

import { getExample } from "../support/calculatorExamples";
import { fireAndFlush, openTab, renderApp } from "../support/screenActions";
import { createTestVessel } from "../support/testWorkspace";

const CATEGORY_TIMEOUT_MS = 180_000;

// Text queries are several times faster than role queries, and this file presses hundreds of controls.
function pressText(text) {
  return fireAndFlush(screen.getByText(text), "press");
}

async function fillExample({ id, fields }) {
  for (const [fieldName, text] of Object.entries(getExample(id).values)) {
    const { label } = fields.find((field) => field.name === fieldName);
    await act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
  }
}

async function saveExamples(category) {
  const hasCategoryScreen = category !== FUEL_QUANTITY_CATEGORY;
  if (hasCategoryScreen) await pressText(category.title);
  for (const calculator of category.calculators) {
    await pressText(calculator.title);
    await fillExample(calculator);
    await pressText("Save to vessel");
    await pressBack();
  }
  if (hasCategoryScreen) await pressBack();
}

function pressBack() {
  return fireAndFlush(screen.getByLabelText("Back"), "press");
}

function readFieldTexts({ id, fields }) {
  const filledFields = fields.filter((field) => field.name in getExample(id).values);
  return Object.fromEntries(
    filledFields.map(({ name, label }) => [name, screen.getByLabelText(label).props.value]),
  );
}

it.each(CALCULATOR_CATEGORIES)(
  "opens, fills, saves and reopens every calculator of $title",
  async (category) => {
    await renderApp(await createTestVessel());
    await openTab("Tools");

    await saveExamples(category);

    await pressText(`Saved ${category.calculators.length}`);
    for (const calculator of category.calculators) {
      const { values, resultText } = getExample(calculator.id);
      await pressText(resultText);
      expect(readFieldTexts(calculator)).toEqual(values);
      await pressBack();
    }
  },
  CATEGORY_TIMEOUT_MS,
);
