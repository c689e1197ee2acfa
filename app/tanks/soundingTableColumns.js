import { describeHeel, describeTrim } from "@/src/calibration/tankReading";
import { convertLevelToUllageCm } from "@/src/calibration/tankVolume";
import { formatChange, formatNumber } from "@/src/lib/numbers";

const VOLUME_COLUMN_WIDTH = 84;

/**
 * Returns `{ heading, width, color?, formatCell(rowIndex) }` per column, the tank's own reading
 * first. `width` applies to a font scale of 1.
 */
export function buildColumns(tank) {
  return [...buildReadingColumns(tank), ...buildVolumeColumns(tank), ...buildHeelColumns(tank)];
}

function buildReadingColumns(tank) {
  const { mode, calibration, referenceHeightCm } = tank;
  const soundingColumn = {
    heading: "Sounding\ncm",
    width: 76,
    color: "accent",
    formatCell: (rowIndex) => formatNumber(calibration[rowIndex].levelCm),
  };
  if (referenceHeightCm === null) return [soundingColumn];
  const ullageColumn = {
    heading: "Ullage\ncm",
    width: 60,
    color: "accent",
    formatCell: (rowIndex) =>
      formatNumber(convertLevelToUllageCm(tank, calibration[rowIndex].levelCm)),
  };
  return mode === "ullage" ? [ullageColumn, soundingColumn] : [soundingColumn, ullageColumn];
}

function buildVolumeColumns({ calibration, trimTable }) {
  if (!trimTable) {
    return [
      {
        heading: "Volume\nm³",
        width: VOLUME_COLUMN_WIDTH,
        formatCell: (rowIndex) => formatNumber(calibration[rowIndex].volumeM3, 3),
      },
    ];
  }
  return trimTable.trimsM.map((trimM, columnIndex) => ({
    heading: trimM === 0 ? "Even keel\nm³" : `Trim ${describeTrim(trimM).replace(" ", "\n")}\nm³`,
    width: VOLUME_COLUMN_WIDTH,
    formatCell: (rowIndex) => formatNumber(trimTable.volumesM3[rowIndex][columnIndex], 3),
  }));
}

/** Omits the stored 0° column, whose corrections are all 0. */
function buildHeelColumns({ heelTable }) {
  if (!heelTable) return [];
  return heelTable.heelsDeg.flatMap((heelDeg, columnIndex) => {
    if (heelDeg === 0) return [];
    return {
      heading: `Heel ${describeHeel(heelDeg).replace(" ", "\n")}\n± m³`,
      width: VOLUME_COLUMN_WIDTH,
      formatCell: (rowIndex) =>
        formatChange(heelTable.correctionsM3[rowIndex][columnIndex], null, 3),
    };
  });
}
