import AppText from "@/src/components/AppText";
import Card from "@/src/components/Card";
import { formatQuantityText } from "@/src/orb/formValues";

import TankChange from "../TankChange";
import SoundableField from "./SoundableField";
import { useTankContents } from "./useTankContents";

/**
 * A tank's content before and after the operation. The calculated figures are placeholders, so only
 * a figure that the officer enters becomes a measurement.
 */
export default function TankContentFields({ form, field, tanks }) {
  const { tank, beforeM3, calculatedM3, afterM3 } = useTankContents(form, field, tanks);
  if (!tank) return null;
  return (
    <Card>
      <TankChange change={{ ...tank, beforeM3, afterM3 }} />
      <AppText variant="secondary">
        {tank.balanceM3 === null
          ? "This tank has no sounding before this time. Enter one of these."
          : "Calculated from the tank's history. Type over a figure only if you sounded it."}
      </AppText>
      <SoundableField
        form={form}
        name={`${field.name}.beforeM3`}
        label="Before"
        aria-label={`${tank.name} before`}
        placeholder={formatQuantityText(tank.balanceM3)}
        tank={tank}
        prompt="Sounding before the operation"
      />
      <SoundableField
        form={form}
        name={`${field.name}.retainedM3`}
        label="Retained"
        aria-label={`${tank.name} retained`}
        placeholder={formatQuantityText(calculatedM3)}
        tank={tank}
        prompt="Sounding after the operation"
      />
    </Card>
  );
}
