import { memo, useState } from "react";
import { useWatch } from "react-hook-form";

import AppText from "@/src/components/AppText";
import Card from "@/src/components/Card";
import { describeUnknownBalance } from "@/src/orb/entryErrors";
import { formatVolumeText, parseVolumeText } from "@/src/orb/formValues";
import { calculateContents } from "@/src/orb/tankChanges";

import TankChange from "../TankChange";
import SoundableField from "./SoundableField";

/**
 * A tank's content before and after the operation. Its fields open on a tap, or as soon as they
 * hold or need a figure, and then stay open.
 */
function TankContentFields({ form, field, tanks }) {
  const { tankId, hasText } = useWatch({
    control: form.control,
    name: field.name,
    compute: (value) => ({
      tankId: value.tankId,
      hasText: Boolean(value.beforeM3 || value.retainedM3),
    }),
  });
  const [isOpen, setIsOpen] = useState(false);
  const tank = tanks.find(({ id }) => id === tankId);
  if (!tank) return null;
  if (!isOpen && (hasText || tank.balanceM3 === null)) setIsOpen(true);

  const summary = <ContentSummary form={form} field={field} tank={tank} />;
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
          ? `${describeUnknownBalance({ ...tank, name: "This tank" })} Enter one of these.`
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
      <RetainedField form={form} field={field} tank={tank} />
    </Card>
  );
}

export default memo(TankContentFields);

function ContentSummary({ form, field, tank }) {
  const contents = useTankContents(form, field, tank);
  return <TankChange change={{ ...tank, ...contents }} />;
}

function RetainedField({ form, field, tank }) {
  const { calculatedM3 } = useTankContents(form, field, tank);
  return (
    <SoundableField
      form={form}
      name={`${field.name}.retainedM3`}
      label="Retained"
      aria-label={`${tank.name} retained`}
      placeholder={formatVolumeText(calculatedM3)}
      tank={tank}
      prompt="Sounding after the operation"
    />
  );
}

function useTankContents({ control }, { name, sign, quantityName }, { balanceM3 }) {
  const amounts = useWatch({
    control,
    name: [name, quantityName],
    compute: ([value, quantityText]) => ({
      deltaM3: sign * (parseVolumeText(quantityText) ?? 0),
      soundedBeforeM3: parseVolumeText(value.beforeM3),
      soundedAfterM3: parseVolumeText(value.retainedM3),
    }),
  });
  return calculateContents({ ...amounts, balanceM3 });
}
