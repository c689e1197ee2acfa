import ChoiceField from "./ChoiceField";

const QUESTIONS = {
  sternSign: {
    label: "How does the table print trim by the stern?",
    openMessage: "Ships differ, so choose one. The sounding book's first pages say which.",
    options: [
      { value: 1, label: "Stern is +" },
      { value: -1, label: "Stern is −" },
    ],
  },
  starboardSign: {
    label: "How does the table print heel to starboard?",
    openMessage: "The heel columns name no side, so choose one.",
    options: [
      { value: 1, label: "Starboard is +" },
      { value: -1, label: "Starboard is −" },
    ],
  },
};

/** Asks for each of a resolved table's `signNames`. Nothing is pre-selected. */
export default function SignQuestions({ signNames, signs, onChange }) {
  return Object.entries(QUESTIONS)
    .filter(([name]) => signNames.includes(name))
    .map(([name, question]) => (
      <ChoiceField
        key={name}
        {...question}
        value={signs[name]}
        onChange={(sign) => onChange({ ...signs, [name]: sign })}
      />
    ));
}
