import { Fragment, memo } from "react";

import { getFieldUnit } from "@/src/calculators/defineCalculator";
import DensitySuggestion from "@/src/components/fields/DensitySuggestion";
import FieldRow from "@/src/components/fields/FieldRow";
import NumberField from "@/src/components/fields/NumberField";
import SegmentedField from "@/src/components/fields/SegmentedField";
import SelectField from "@/src/components/fields/SelectField";
import GroupCaption from "@/src/components/GroupCaption";
import { DENSITY_15_RANGE } from "@/src/lib/bunkerMass";

/** Options with more text than this, in total, do not fit side by side on a small phone. */
const MAX_SEGMENTED_TEXT_LENGTH = 30;

const MemoizedChoiceField = memo(ChoiceField);

/** Renders the `fields` of a calculator definition. `form` comes from useCalculatorForm. */
export default function CalculatorFields({ fields, form, errors }) {
  const { control, values, getFieldProps } = form;
  const lastNumberField = fields.findLast((field) => !field.options);

  function renderNumberField(field) {
    return (
      <NumberField
        key={field.name}
        {...getFieldProps(field.name, errors)}
        label={field.label}
        unit={getFieldUnit(field, values)}
        hint={field.hint}
        placeholder={field.isOptional ? "Optional" : undefined}
        isSigned={field.min < 0}
        isLast={field === lastNumberField}
      />
    );
  }

  return groupIntoRows(fields).map((rowFields) => {
    const [firstField] = rowFields;
    if (firstField.options)
      return <MemoizedChoiceField key={firstField.name} control={control} field={firstField} />;

    const densityField = rowFields.find((field) => field.unit === DENSITY_15_RANGE.unit);
    return (
      <Fragment key={firstField.name}>
        {firstField.heading ? <GroupCaption title={firstField.heading} /> : null}
        <FieldRow>{rowFields.map(renderNumberField)}</FieldRow>
        {densityField ? <DensitySuggestion control={control} name={densityField.name} /> : null}
      </Fragment>
    );
  });
}

function ChoiceField({ control, field }) {
  const { name, label, hint, options } = field;
  const textLength = options.map((option) => option.label).join("").length;
  const Field = textLength <= MAX_SEGMENTED_TEXT_LENGTH ? SegmentedField : SelectField;
  return <Field control={control} name={name} label={label} hint={hint} options={options} />;
}

/** Pairs consecutive number fields. A choice has its own row, and a heading starts one. */
function groupIntoRows(fields) {
  const rows = [];
  for (const field of fields) {
    const lastRow = rows.at(-1);
    const hasFreeCell = lastRow?.length === 1 && !lastRow[0].options;
    if (hasFreeCell && !field.options && !field.heading) lastRow.push(field);
    else rows.push([field]);
  }
  return rows;
}
