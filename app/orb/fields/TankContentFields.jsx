import { useState } from "react";

import AppText from "@/src/components/AppText";
import Card from "@/src/components/Card";
import { formatVolumeText } from "@/src/orb/formValues";

import TankChange from "../TankChange";
import SoundableField from "./SoundableField";
import { useTankContents } from "./useTankContents";

/**
 * A tank's content before and after the operation. Its fields open on a tap, or as soon as they
 * hold or need a figure, and then stay open.
 */
export default function TankContentFields({ form, field, tanks }) {
  const { tank, hasText, beforeM3, calculatedM3, afterM3 } = useTankContents(form, field, tanks);
  const [isOpen, setIsOpen] = useState(false);
  if (!tank) return null;
  if (!isOpen && (hasText || tank.balanceM3 === null)) setIsOpen(true);

  const summary = <TankChange change={{ ...tank, beforeM3, afterM3 }} />;
  if (!isOpen) {
    return (
      <Card onPress={() => setIsOpen(true)}>
        {summary}
        <AppText variant="secondary">
          {"Calculated. "}
          <AppText variant="label" color="accent">
            Enter soundings instead
          </AppText>
        </AppText>
      </Card>
    );
  }
  // The calculated figures are placeholders, so only an entered figure becomes a measurement.
  return (
    <Card>
      {summary}
      <AppText variant="secondary">
        {tank.balanceM3 === null
          ? "This tank has no sounding before this time. Enter one of these."
          : "Type over a figure only if you sounded it."}
      </AppText>
      <SoundableField
        form={form}
        name={`${field.name}.beforeM3`}
        label="Before"
        aria-label={`${tank.name} before`}
        placeholder={formatVolumeText(tank.balanceM3)}
        tank={tank}
        prompt="Sounding before the operation"
      />
      <SoundableField
        form={form}
        name={`${field.name}.retainedM3`}
        label="Retained"
        aria-label={`${tank.name} retained`}
        placeholder={formatVolumeText(calculatedM3)}
        tank={tank}
        prompt="Sounding after the operation"
      />
    </Card>
  );
}
