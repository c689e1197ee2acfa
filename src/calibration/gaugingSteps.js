import { formatNumber, formatQuantity } from "@/src/lib/numbers";

import { describeHeel, describeTrim } from "./tankReading";

/** Lists the working from a reading to its volume. `gauging` is a result of evaluateTankReading. */
export function buildGaugingSteps(tank, gauging) {
  const { reading, levelCm, tableVolumeM3, heelCorrectionM3, volumeM3 } = gauging;
  const volumeStep = { label: "Observed volume", result: formatQuantity(volumeM3, "m³", 3) };
  if (reading.mode === "volume") return [volumeStep];

  const steps = [];
  if (reading.mode === "ullage") {
    steps.push({
      label: "Level: reference height less ullage",
      expression: `${formatNumber(tank.referenceHeightCm)} − ${formatNumber(reading.readingCm)}`,
      result: formatQuantity(levelCm, "cm"),
    });
  }
  const trimText = reading.trimM === null ? "" : `, ${describeTrim(reading.trimM)}`;
  steps.push({
    label: `Table volume at ${formatQuantity(levelCm, "cm")}${trimText}`,
    expression: describeInterpolation(gauging),
    result: formatQuantity(tableVolumeM3, "m³", 3),
  });
  if (reading.heelDeg !== null) {
    const heelStep = {
      label: `Heel correction, ${describeHeel(reading.heelDeg)}`,
      result: formatQuantity(heelCorrectionM3, "m³", 3),
    };
    steps.push(heelStep, volumeStep);
  }
  return steps;
}

function describeInterpolation({ levelCm, sourceRows }) {
  if (sourceRows.length === 1) return "Read from the table's own row";
  const [lowerLevel, upperLevel] = sourceRows.map((row) => formatNumber(row.levelCm));
  const [lowerVolume, upperVolume] = sourceRows.map((row) => formatNumber(row.volumeM3));
  return `${lowerVolume} + (${upperVolume} − ${lowerVolume}) × (${formatNumber(levelCm)} − ${lowerLevel}) ÷ (${upperLevel} − ${lowerLevel})`;
}
