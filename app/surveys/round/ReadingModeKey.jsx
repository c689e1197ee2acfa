import { StyleSheet } from "react-native";

import { describeMissingSetup, READING_MODES } from "@/src/calibration/tankReading";
import AppText from "@/src/components/AppText";
import Icon from "@/src/components/Icon";
import Touchable from "@/src/components/Touchable";
import { useSheets } from "@/src/hooks/useSheets";

/** The unit of a reading's field. Pressing it offers the other modes that `tank` supports. */
export default function ReadingModeKey({ tank, mode, onChange }) {
  const { openOptions } = useSheets();

  function openModes() {
    openOptions({
      title: "Measured by",
      subtitle: tank.name,
      options: READING_MODES.filter(
        ({ value }) => value === "volume" || !describeMissingSetup(tank, value),
      ),
      value: mode,
      onSelect: (nextMode) => nextMode !== mode && onChange(nextMode),
    });
  }

  return (
    <Touchable
      label={`Change how ${tank.name} is measured, now by ${mode}`}
      onPress={openModes}
      style={styles.key}
    >
      <AppText variant="secondary" color="accent">
        {mode === "volume" ? "m³" : "cm"}
      </AppText>
      <Icon name="chevron-down" size={14} color="accent" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  key: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: 2 },
});
