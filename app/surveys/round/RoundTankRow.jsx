import { memo } from "react";
import { View } from "react-native";

import { getDefaultReadingMode, getReadingModeLabel } from "@/src/calibration/tankReading";
import AppText from "@/src/components/AppText";
import FieldMessage from "@/src/components/fields/FieldMessage";
import InputBox from "@/src/components/fields/InputBox";
import Inline from "@/src/components/Inline";
import LevelBar from "@/src/components/LevelBar";
import Stack from "@/src/components/Stack";
import { createStyleHook, useFontScale } from "@/src/contexts/ThemeContext";
import { useInstantFormatter } from "@/src/hooks/useClock";
import { useIsNarrowLayout } from "@/src/hooks/useIsNarrowLayout";
import { formatChange, formatQuantity, NO_BREAK_SPACE } from "@/src/lib/numbers";
import { SPACING } from "@/src/theme";

import ReadingModeKey from "./ReadingModeKey";

const FIELD_WIDTH = 140;

/**
 * Memoized with its divider, so a keystroke renders only its own row. Every prop must keep its
 * identity.
 */
export default memo(function RoundTankRow({
  tank,
  index,
  isLast,
  inputRef,
  reading,
  volumeM3,
  errorMessage,
  isStale,
  onChange,
  onFocus,
  focusRow,
}) {
  const styles = useStyles();
  const formatInstant = useInstantFormatter();
  const fontScale = useFontScale();
  const isNarrow = useIsNarrowLayout();
  const Layout = isNarrow ? Stack : Inline;
  const mode = reading?.mode ?? getDefaultReadingMode(tank);
  const modeLabel = getReadingModeLabel(mode);
  const { previousSounding } = tank;
  return (
    <Stack gap="sm" style={[styles.row, index > 0 && styles.divided]}>
      <Layout>
        <Stack gap="none" isFlexible={!isNarrow}>
          <AppText variant="rowTitle">{tank.name}</AppText>
          <AppText variant="secondary">
            {`${modeLabel} · ${describePreviousReading(previousSounding, mode)}`}
          </AppText>
        </Stack>
        <View style={isNarrow ? null : { width: FIELD_WIDTH * Math.max(fontScale, 1) }}>
          <InputBox
            ref={inputRef}
            label={`${tank.name} ${modeLabel.toLowerCase()}`}
            variant="figureInput"
            inputMode="decimal"
            autoCorrect={false}
            selectTextOnFocus
            value={reading?.text ?? ""}
            hasError={Boolean(errorMessage)}
            isLast={isLast}
            onChangeText={(text) => onChange(tank.id, { mode, text })}
            onFocus={() => onFocus(index)}
            onSubmitEditing={() => focusRow(index + 1)}
            trailing={
              <ReadingModeKey
                tank={tank}
                mode={mode}
                onChange={(nextMode) => onChange(tank.id, { mode: nextMode, text: "" })}
              />
            }
          />
        </View>
      </Layout>
      {errorMessage ? (
        <FieldMessage errorMessage={errorMessage} />
      ) : (
        <VolumeLine tank={tank} volumeM3={volumeM3} />
      )}
      {isStale ? (
        <AppText variant="label" color="warning">
          {`Entered ${formatInstant(reading.enteredAt)}`}
        </AppText>
      ) : null}
    </Stack>
  );
});

function VolumeLine({ tank: { previousSounding, capacityM3 }, volumeM3 }) {
  const formatInstant = useInstantFormatter();
  const isRead = volumeM3 !== undefined;
  const isAboveCapacity = volumeM3 > capacityM3;
  const previousTime = previousSounding && formatInstant(previousSounding.occurredAt);
  return (
    <>
      <Inline justify="space-between" gap="xs" wraps>
        <AppText variant="figureBold" color={isRead ? "primaryText" : "captionText"}>
          {formatQuantity(volumeM3, "m³", 3)}
        </AppText>
        {previousSounding ? (
          <AppText variant="secondary">
            {isRead
              ? `${formatChange(volumeM3 - previousSounding.volumeM3, null, 3)} since ${previousTime}`
              : `Last read ${previousTime}`}
          </AppText>
        ) : null}
      </Inline>
      <LevelBar
        fraction={(volumeM3 ?? 0) / capacityM3}
        color={isAboveCapacity ? "warning" : "accent"}
      />
      {isAboveCapacity ? (
        <AppText variant="secondary" color="warning">
          {`More than the capacity of ${formatQuantity(capacityM3, "m³")}. Check the reading.`}
        </AppText>
      ) : null}
    </>
  );
}

/** Names the mode of the previous reading when it is not the current `mode`. */
function describePreviousReading(sounding, mode) {
  if (!sounding) return "first reading";
  const { reading, volumeM3 } = sounding;
  if (reading?.readingCm === undefined)
    return `last${NO_BREAK_SPACE}${formatQuantity(volumeM3, "m³", 3)}`;
  const modeText = reading.mode === mode ? "" : `${reading.mode} `;
  return `last${NO_BREAK_SPACE}${modeText}${formatQuantity(reading.readingCm, "cm")}`;
}

const useStyles = createStyleHook((colors) => ({
  row: { paddingHorizontal: 14, paddingVertical: SPACING.md },
  divided: { borderTopWidth: 1, borderTopColor: colors.divider },
}));
