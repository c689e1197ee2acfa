import { useWatch } from "react-hook-form";

import NumberField from "@/src/components/fields/NumberField";
import { parseVolumeText } from "@/src/orb/formValues";
import { calculateSoundedQuantityM3 } from "@/src/orb/tankChanges";

import SoundableField, { setVolume } from "./SoundableField";

export default function QuantityField({ form, field, operation, tanks }) {
  const tankField = operation.fields.find(
    ({ printsRetained, quantityName }) => printsRetained && quantityName === field.name,
  );
  if (tankField)
    return <TankQuantityField form={form} field={field} tankField={tankField} tanks={tanks} />;
  return (
    <NumberField control={form.control} name={field.name} label={field.label} unit={field.unit} />
  );
}

/** A sounding after the operation gives both the retained content and the quantity moved. */
function TankQuantityField({ form, field, tankField, tanks }) {
  const tankId = useWatch({ control: form.control, name: `${tankField.name}.tankId` });
  const tank = tanks.find(({ id }) => id === tankId);

  function applySounding(afterM3) {
    const beforeText = form.getValues(`${tankField.name}.beforeM3`);
    const beforeM3 = parseVolumeText(beforeText) ?? tank.balanceM3;
    setVolume(
      form,
      field.name,
      calculateSoundedQuantityM3({ beforeM3, afterM3, sign: tankField.sign }),
    );
    setVolume(form, `${tankField.name}.retainedM3`, afterM3);
  }

  return (
    <SoundableField
      form={form}
      name={field.name}
      label={field.label}
      tank={tank}
      prompt="Sounding after the operation. The quantity is the difference from before."
      onSounding={applySounding}
    />
  );
}
