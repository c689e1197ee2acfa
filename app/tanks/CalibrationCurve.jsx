import { View } from "react-native";
import Svg, { Circle, G, Line, Polygon, Polyline, Text } from "react-native-svg";

import { getLevelRange } from "@/src/calibration/tankVolume";
import { useColors } from "@/src/contexts/ThemeContext";
import { clampFraction, formatNumber, formatQuantity } from "@/src/lib/numbers";
import { FONTS } from "@/src/theme";

// Coordinates in the SVG view box.
const WIDTH = 320;
const HEIGHT = 172;
const PLOT = { left: 42, right: 312, top: 12, bottom: 148 };
const AXIS_LABEL_Y = 167;
const MAX_POINT_COUNT = 120;

/** Even-keel volume against level. `marker` is an optional `{ levelCm, volumeM3 }`. */
export default function CalibrationCurve({ calibration, marker }) {
  const colors = useColors();
  const { min: minLevelCm, max: maxLevelCm } = getLevelRange(calibration);
  const maxVolumeM3 = calibration.at(-1).volumeM3 || 1;
  const labelProps = { fontFamily: FONTS.mono, fontSize: 12, fill: colors.captionText };

  function scaleLevel(levelCm) {
    return (
      PLOT.left +
      clampFraction((levelCm - minLevelCm) / (maxLevelCm - minLevelCm)) * (PLOT.right - PLOT.left)
    );
  }

  function scaleVolume(volumeM3) {
    return PLOT.bottom - clampFraction(volumeM3 / maxVolumeM3) * (PLOT.bottom - PLOT.top);
  }

  const points = sampleRows(calibration)
    .map((row) => `${scaleLevel(row.levelCm)},${scaleVolume(row.volumeM3)}`)
    .join(" ");
  const markerX = marker && scaleLevel(marker.levelCm);
  const markerY = marker && scaleVolume(marker.volumeM3);
  const isMarkerClearOfLabels = markerX > PLOT.left + 44 && markerX < PLOT.right - 70;
  const description = `Calibration curve, up to ${formatQuantity(maxVolumeM3, "m³")} at ${formatQuantity(maxLevelCm, "cm")}`;

  return (
    <View accessible role="img" aria-label={description} style={{ aspectRatio: WIDTH / HEIGHT }}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        {[0, maxVolumeM3 / 2, maxVolumeM3].map((volumeM3) => (
          <G key={volumeM3} transform={`translate(0 ${scaleVolume(volumeM3)})`}>
            <Line x1={PLOT.left} x2={PLOT.right} stroke={colors.divider} />
            <Text {...labelProps} x={PLOT.left - 6} y={4} textAnchor="end">
              {formatNumber(volumeM3, maxVolumeM3 < 100 ? 1 : 0)}
            </Text>
          </G>
        ))}
        <Polygon
          points={`${PLOT.left},${PLOT.bottom} ${points} ${PLOT.right},${PLOT.bottom}`}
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
        <Text {...labelProps} x={PLOT.left} y={PLOT.top + 16}>
          m³
        </Text>
        <Text {...labelProps} x={PLOT.left} y={AXIS_LABEL_Y}>
          {formatNumber(minLevelCm)}
        </Text>
        <Text {...labelProps} x={PLOT.right} y={AXIS_LABEL_Y} textAnchor="end">
          {formatQuantity(maxLevelCm, "cm")}
        </Text>
        {marker ? (
          <G>
            <Polyline
              points={`${PLOT.left},${markerY} ${markerX},${markerY} ${markerX},${PLOT.bottom}`}
              fill="none"
              stroke={colors.accent}
              strokeDasharray="3 3"
            />
            <Circle
              cx={markerX}
              cy={markerY}
              r={5.5}
              fill={colors.accent}
              stroke={colors.cardBackground}
              strokeWidth={2}
            />
            {isMarkerClearOfLabels ? (
              <Text
                {...labelProps}
                fill={colors.accent}
                x={markerX}
                y={AXIS_LABEL_Y}
                textAnchor="middle"
              >
                {formatNumber(marker.levelCm)}
              </Text>
            ) : null}
          </G>
        ) : null}
      </Svg>
    </View>
  );
}

function sampleRows(calibration) {
  const stride = Math.ceil(calibration.length / MAX_POINT_COUNT);
  return calibration.filter(
    (_row, index) => index % stride === 0 || index === calibration.length - 1,
  );
}
