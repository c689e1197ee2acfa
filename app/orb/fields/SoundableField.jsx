import { StyleSheet } from "react-native";

import AppText from "@/src/components/AppText";
import NumberField from "@/src/components/fields/NumberField";
import Icon from "@/src/components/Icon";
import Touchable from "@/src/components/Touchable";
import { useIsNarrowLayout } from "@/src/hooks/useIsNarrowLayout";
import { useSheets } from "@/src/hooks/useSheets";
import { formatVolumeText } from "@/src/orb/formValues";
import { SPACING } from "@/src/theme";

import SoundingPrompt from "./SoundingPrompt";

/**
 * A NumberField with a key that takes a sounding of `tank`, when that tank has a sounding table.
 * The volume fills the field, unless `onSounding(volumeM3)` handles it.
 */
export default function SoundableField({
  form,
  name,
  label,
  unit = "m³",
  tank,
  prompt,
  onSounding,
  ...fieldProps
}) {
  const { openSheet } = useSheets();
  const isNarrow = useIsNarrowLayout();

  function openSoundingPrompt() {
    openSheet({
      title: tank.name,
      subtitle: prompt,
      renderContent: (closeSheet) => (
        <SoundingPrompt
          tankId={tank.id}
          onSubmit={onSounding ?? ((volumeM3) => setVolume(form, name, volumeM3))}
          onClose={closeSheet}
        />
      ),
    });
  }

  const keyProps = tank?.hasSoundingTable && {
    trailing: (
      <>
        <AppText variant="secondary">{unit}</AppText>
        <Touchable
          label={`Sounding for ${fieldProps["aria-label"] ?? label}`}
          onPress={openSoundingPrompt}
          style={styles.key}
        >
          {isNarrow ? null : <Icon name="analytics-outline" size={16} color="accent" />}
          <AppText variant="label" color="accent">
            Sounding
          </AppText>
        </Touchable>
      </>
    ),
  };
  return (
    <NumberField
      {...fieldProps}
      {...keyProps}
      control={form.control}
      name={name}
      label={label}
      unit={unit}
    />
  );
}

export function setVolume(form, name, volumeM3) {
  setFieldText(form, name, formatVolumeText(volumeM3));
}

export function setFieldText(form, name, text) {
  form.setValue(name, text, { shouldDirty: true, shouldValidate: true });
}

const styles = StyleSheet.create({
  key: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
  },
});
