import DirectionalField, {
  HEEL_DIRECTIONS,
  TRIM_DIRECTIONS,
} from "@/src/components/fields/DirectionalField";
import FieldRow from "@/src/components/fields/FieldRow";

const FIELDS = [
  { name: "trimM", label: "Trim", directions: TRIM_DIRECTIONS, tableName: "trimTable" },
  { name: "heelDeg", label: "Heel", directions: HEEL_DIRECTIONS, tableName: "heelTable" },
];

/**
 * One trim and one heel for all `tanks`; each shows only when a tank's table uses it. `enteredRows`
 * are the evaluated readings, each with its `errors`.
 */
export default function TrimHeelFields({ control, tanks, enteredRows }) {
  const fields = FIELDS.filter(({ tableName }) => tanks.some((tank) => tank[tableName]));
  if (fields.length === 0) return null;
  return (
    <FieldRow>
      {fields.map(({ name, label, directions }) => (
        <DirectionalField
          key={name}
          control={control}
          name={name}
          label={label}
          directions={directions}
          errorMessage={enteredRows.find((row) => row.errors?.[name])?.errors[name]}
          selectTextOnFocus
        />
      ))}
    </FieldRow>
  );
}
