import FieldRow from "@/src/components/fields/FieldRow";

import ChoiceField from "./ChoiceField";

const UNIT_FIELDS = {
  levelUnit: {
    label: "Level unit",
    openMessage: "Choose the level unit.",
    options: ["mm", "cm", "m"].map((unit) => ({ value: unit, label: unit })),
  },
  volumeUnit: {
    label: "Volume unit",
    openMessage: "Choose the volume unit.",
    options: [
      { value: "m³", label: "m³" },
      { value: "L", label: "Litres" },
    ],
  },
};

/** The units of `table`, and the meaning of a figure such as 2,400 when the text leaves it open. */
export default function UnitFields({ table, choices, onChange }) {
  const { ambiguousCell } = table;
  return (
    <>
      <FieldRow>
        {Object.entries(UNIT_FIELDS).map(([name, fieldProps]) => (
          <ChoiceField
            key={name}
            {...fieldProps}
            value={table.questions.includes(name) ? undefined : table[name]}
            onChange={(unit) => onChange({ [name]: unit })}
          />
        ))}
      </FieldRow>
      {ambiguousCell ? (
        <ChoiceField
          label={`What does ${ambiguousCell.text} mean?`}
          options={[
            { value: false, label: `Decimal: ${Number(ambiguousCell.text.replace(",", "."))}` },
            { value: true, label: `Thousands: ${ambiguousCell.text.replace(/[.,]/, "")}` },
          ]}
          value={choices.hasThousands}
          onChange={(hasThousands) => onChange({ hasThousands })}
        />
      ) : null}
    </>
  );
}
