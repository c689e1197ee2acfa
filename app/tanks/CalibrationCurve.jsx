import { useState } from "react";
import { View } from "react-native";
import Svg, { Circle, G, Line, Polygon, Polyline, Text } from "react-native-svg";

import { getLevelRange } from "@/src/calibration/tankVolume";
import { useColors } from "@/src/contexts/ThemeContext";
import { clampFraction, formatNumber, formatQuantity } from "@/src/lib/numbers";
import { FONTS } from "@/src/theme";

const INITIAL_WIDTH = 320;
const HEIGHT = 172;
const PLOT = { left: 42, rightMargin: 8, top: 12, bottom: 148 };
const AXIS_LABEL_Y = 167;
const MAX_POINT_COUNT = 120;

/** Even-keel volume against level. `marker` is an optional `{ levelCm, volumeM3 }`. */
export default function CalibrationCurve({ calibration, marker }) {
  const colors = useColors();
  // The view box follows the measured width, so labels keep their size on a narrow phone.
  const [measuredWidth, setMeasuredWidth] = useState(0);
  const width = measuredWidth || INITIAL_WIDTH;
  const plotRight = width - PLOT.rightMargin;
  const { min: minLevelCm, max: maxLevelCm } = getLevelRange(calibration);
  const maxVolumeM3 = calibration.at(-1).volumeM3 || 1;

  function scaleLevel(levelCm) {
    const fraction = clampFraction((levelCm - minLevelCm) / (maxLevelCm - minLevelCm));
    return PLOT.left + fraction * (plotRight - PLOT.left);
  }

  function scaleVolume(volumeM3) {
    return PLOT.bottom - clampFraction(volumeM3 / maxVolumeM3) * (PLOT.bottom - PLOT.top);
  }

  const points = sampleRows(calibration)
    .map((row) => `${scaleLevel(row.levelCm)},${scaleVolume(row.volumeM3)}`)
    .join(" ");
  const markerX = marker && scaleLevel(marker.levelCm);
  // The marker's level replaces an end label that it would overlap.
  const coversMinLabel = marker && markerX < PLOT.left + 44;
  const coversMaxLabel = marker && markerX > plotRight - 70;
  const description = `Calibration curve, up to ${formatQuantity(maxVolumeM3, "m³")} at ${formatQuantity(maxLevelCm, "cm")}`;

  return (
    <View
      accessible
      role="img"
      aria-label={description}
      onLayout={(event) => setMeasuredWidth(event.nativeEvent.layout.width)}
      style={{ height: HEIGHT }}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${HEIGHT}`}>
        {[0, maxVolumeM3 / 2, maxVolumeM3].map((volumeM3) => (
          <G key={volumeM3} transform={`translate(0 ${scaleVolume(volumeM3)})`}>
            <Line x1={PLOT.left} x2={plotRight} stroke={colors.divider} />
            <AxisLabel x={PLOT.left - 6} y={4} text={formatAxisVolume(volumeM3, maxVolumeM3)} />
          </G>
        ))}
        <Polygon
          points={`${PLOT.left},${PLOT.bottom} ${points} ${plotRight},${PLOT.bottom}`}
          fill={colors.accentBackground}
          fillOpacity={0.85}
        />
        <Polyline
          points={points}
          fill="none"
          stroke={colors.accent}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        <AxisLabel x={PLOT.left - 6} y={PLOT.top + 19} text="m³" />
        {coversMinLabel ? null : (
          <AxisLabel x={PLOT.left} anchor="start" text={formatNumber(minLevelCm)} />
        )}
        {coversMaxLabel ? null : (
          <AxisLabel x={plotRight} text={formatQuantity(maxLevelCm, "cm")} />
        )}
        {marker ? (
          <G>
            <Marker x={markerX} y={scaleVolume(marker.volumeM3)} />
            <AxisLabel
              x={Math.min(markerX, plotRight - 26)}
              anchor="middle"
              color="accent"
              text={formatQuantity(marker.levelCm, coversMaxLabel ? "cm" : null)}
            />
          </G>
        ) : null}
      </Svg>
    </View>
  );
}

function AxisLabel({ x, y = AXIS_LABEL_Y, anchor = "end", color = "captionText", text }) {
  const colors = useColors();
  return (
    <Text
      x={x}
      y={y}
      textAnchor={anchor}
      fontFamily={FONTS.mono}
      fontSize={12}
      fill={colors[color]}
    >
      {text}
    </Text>
  );
}

function Marker({ x, y }) {
  const colors = useColors();
  return (
    <G>
      <Polyline
        points={`${PLOT.left},${y} ${x},${y} ${x},${PLOT.bottom}`}
        fill="none"
        stroke={colors.accent}
        strokeDasharray="3 3"
      />
      <Circle
        cx={x}
        cy={y}
        r={5.5}
        fill={colors.accent}
        stroke={colors.cardBackground}
        strokeWidth={2}
      />
    </G>
  );
}

/** Keeps three significant digits at the top of the axis, for a drain tank as for a bunker tank. */
function formatAxisVolume(volumeM3, maxVolumeM3) {
  if (maxVolumeM3 < 10) return formatNumber(volumeM3, 2);
  return formatNumber(volumeM3, maxVolumeM3 < 100 ? 1 : 0);
}

function sampleRows(calibration) {
  const stride = Math.ceil(calibration.length / MAX_POINT_COUNT);
  return calibration.filter(
    (_row, index) => index % stride === 0 || index === calibration.length - 1,
  );
}
