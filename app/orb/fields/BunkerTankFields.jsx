import { useFieldArray, useWatch } from "react-hook-form";

import Button from "@/src/components/Button";
import Card from "@/src/components/Card";
import NumberField from "@/src/components/fields/NumberField";
import SelectField from "@/src/components/fields/SelectField";
import TextButton from "@/src/components/TextButton";
import { useChangeEffect } from "@/src/hooks/useChangeEffect";
import { parseDecimal } from "@/src/lib/numbers";
import { convertSoundingToGauging, getObservedDensityTPerM3 } from "@/src/orb/bunkerTotals";
import { formatBunkerRow, formatMassText } from "@/src/orb/formValues";

import SoundableField, { setFieldText } from "./SoundableField";
import { buildTankOptions } from "./TankField";

/** The tonnes moved and the total afterwards, for each tank of a bunkering or de-bunkering. */
export default function BunkerTankFields({ form, field, tanks }) {
  const {
    fields: rows,
    append,
    remove,
  } = useFieldArray({ control: form.control, name: field.name });
  return (
    <>
      {rows.map((row, index) => (
        <BunkerTankCard
          key={row.id}
          form={form}
          field={field}
          tanks={tanks}
          index={index}
          onRemove={rows.length > 1 ? () => remove(index) : undefined}
        />
      ))}
      {rows.length < tanks.filter(field.scope.includesTank).length ? (
        <Button
          label="Add another tank"
          icon="add"
          variant="secondary"
          onPress={() => append(formatBunkerRow({}), { shouldFocus: false })}
        />
      ) : null}
    </>
  );
}

function BunkerTankCard({ form, field, tanks, index, onRemove }) {
  const { control } = form;
  const path = `${field.name}.${index}`;
  const tankId = useWatch({ control, name: `${path}.tankId` });
  const rowLabel = `Tank ${index + 1}`;

  function applySounding(volumeM3) {
    const gauging = convertSoundingToGauging(volumeM3, form.getValues(), field.scope);
    form.setValue(`${path}.gauging`, gauging);
    setFieldText(form, `${path}.totalT`, formatMassText(gauging.totalT));
  }

  // A total that was sounded here follows the density and temperature, until it is typed over.
  useChangeEffect(useWatch({ control, name: ["density15TPerM3", "temperatureC"] }), () => {
    const { gauging, totalT } = form.getValues(path);
    const isSounded = gauging?.usesEntryDensity && parseDecimal(totalT) === gauging.totalT;
    if (isSounded && getObservedDensityTPerM3(form.getValues(), field.scope) !== null)
      applySounding(gauging.volumeM3);
  });

  return (
    <Card>
      <SelectField
        control={control}
        name={`${path}.tankId`}
        label={rowLabel}
        options={buildTankOptions(tanks, field.scope)}
        onSelect={(nextTankId) => nextTankId !== tankId && form.setValue(`${path}.gauging`, null)}
      />
      <NumberField
        control={control}
        name={`${path}.quantityT`}
        label={field.quantityLabel}
        aria-label={`${rowLabel} ${field.quantityLabel.toLowerCase()}`}
        unit="t"
      />
      <SoundableField
        form={form}
        name={`${path}.totalT`}
        label="Now containing"
        aria-label={`${rowLabel} now containing`}
        unit="t"
        tank={tanks.find(({ id }) => id === tankId)}
        prompt="Sounding after the operation"
        onSounding={applySounding}
      />
      {onRemove ? (
        <TextButton label={`Remove ${rowLabel.toLowerCase()}`} onPress={onRemove} />
      ) : null}
    </Card>
  );
}
