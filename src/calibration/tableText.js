import { formatFieldText, formatQuantity, NO_BREAK_SPACE } from "@/src/lib/numbers";
import { formatCount, joinDetails } from "@/src/lib/text";

import { describeHeel, describeReadingRange, describeTrim } from "./tankReading";
import { convertLevelToUllageCm } from "./tankVolume";

/** Writes a stored table as editable text. Its headings name directions, so no sign can flip. */
export function formatTableText(tank) {
  const { calibration, trimTable, heelTable, isByUllage } = tank;
  const volumeHeadings = trimTable?.trimsM.map((trimM) => `m³ at ${describeTrim(trimM)}`);
  const heelIndexes =
    heelTable?.heelsDeg.flatMap((heelDeg, index) => (heelDeg ? [index] : [])) ?? [];
  const headings = [
    isByUllage ? "Ullage cm" : "Sounding cm",
    ...(volumeHeadings ?? ["Volume m³"]),
    ...heelIndexes.map((index) => `m³ heel ${describeHeel(heelTable.heelsDeg[index])}`),
  ];
  const rows = calibration.map(({ levelCm, volumeM3 }, rowIndex) =>
    [
      isByUllage ? convertLevelToUllageCm(tank, levelCm) : levelCm,
      ...(trimTable?.volumesM3[rowIndex] ?? [volumeM3]),
      ...heelIndexes.map((index) => heelTable.correctionsM3[rowIndex][index]),
    ].map(formatFieldText),
  );
  return [headings, ...rows].map((cells) => cells.join(" | ")).join("\n");
}

/** Returns a summary such as "30 rows · 0 to 290 cm · up to 125.940 m³ · 6 trims". */
export function describeTable({ calibration, trimTable, heelTable }) {
  const parts = [
    formatCount(calibration.length, "row"),
    describeReadingRange({ calibration }, "sounding"),
    `up to ${formatQuantity(calibration.at(-1).volumeM3, "m³", 3)}`,
    trimTable && formatCount(trimTable.trimsM.length, "trim"),
    heelTable && formatCount(heelTable.heelsDeg.length - 1, "heel"),
  ];
  return joinDetails(parts.map((part) => part?.replaceAll(" ", NO_BREAK_SPACE)));
}
