import { describeHeel, describeTrim } from "@/src/calibration/tankReading";
import { formatChange, formatNumber } from "@/src/lib/numbers";

/** Returns `{ heading, color?, formatCell(rowIndex) }` per column, the tank's own reading first. */
export function buildColumns({ mode, calibration, referenceHeightCm, trimTable, heelTable }) {
  const levelColumn = {
    heading: "Sounding\ncm",
    color: "accent",
    formatCell: (rowIndex) => formatNumber(calibration[rowIndex].levelCm),
  };
  const ullageColumn = {
    heading: "Ullage\ncm",
    color: "accent",
    formatCell: (rowIndex) => formatNumber(referenceHeightCm - calibration[rowIndex].levelCm),
  };
  const volumeColumn = {
    heading: "Volume\nm³",
    formatCell: (rowIndex) => formatNumber(calibration[rowIndex].volumeM3, 3),
  };
  const trimColumns = trimTable?.trimsM.map((trimM, columnIndex) => ({
    heading: `m³ at ${describeTrim(trimM)}`,
    formatCell: (rowIndex) => formatNumber(trimTable.volumesM3[rowIndex][columnIndex], 3),
  }));
  const heelColumns = heelTable?.heelsDeg.map((heelDeg, columnIndex) => ({
    heading: `Correction, ${describeHeel(heelDeg)}`,
    formatCell: (rowIndex) => formatChange(heelTable.correctionsM3[rowIndex][columnIndex], null, 3),
  }));
  const readingColumns =
    mode === "ullage" ? [ullageColumn, levelColumn] : [levelColumn, ullageColumn];
  return [
    ...(referenceHeightCm ? readingColumns : [levelColumn]),
    ...(trimColumns ?? [volumeColumn]),
    ...(heelColumns ?? []),
  ];
}
