import { describeHeel, describeReading, describeTrim } from "@/src/calibration/tankReading";
import { formatNumber, formatQuantity } from "@/src/lib/numbers";
import { joinDetails } from "@/src/lib/text";
import { formatVcf } from "@/src/lib/vcfMethods";
import { getStepLabel } from "@/src/surveys/surveyInputs";
import { sumSheetFigures } from "@/src/surveys/surveyMass";

import { renderText } from "../blocks";
import { renderTable } from "../table";
import { formatStageTime } from "./surveyBlocks";

const FIGURE_COLUMNS = [
  { heading: "Gauged", unit: "m³", widthPercent: 10 },
  { heading: "Water", unit: "m³", widthPercent: 8 },
  { heading: "Net oil", unit: "m³", widthPercent: 10 },
  { heading: "Temp.", unit: "°C", widthPercent: 7 },
  { heading: "Density", unit: "t/m³", widthPercent: 9 },
  { heading: "VCF", widthPercent: 8.6 },
  { heading: "At 15 °C", unit: "m³", widthPercent: 10 },
  { heading: "WCF", unit: "t/m³", widthPercent: 8.6 },
  { heading: "Mass", unit: "t", widthPercent: 10.6 },
].map((column) => ({ ...column, isFigure: true }));

/** Returns the report section of `stageName`, "opening" or "closing". */
export function buildStageSection(result, stageName) {
  const { trimM, heelDeg } = result[stageName];
  const totalT = sumSheetFigures(result.tanks.map((tank) => tank[stageName].massT));
  const blankCells = FIGURE_COLUMNS.slice(1).map(() => "");
  return {
    heading: `${getStepLabel(stageName)} readings`,
    lead: joinDetails([
      formatStageTime(result[stageName]),
      trimM !== null && `Trim: ${describeTrim(trimM)}`,
      heelDeg !== null && `Heel: ${describeHeel(heelDeg)}`,
    ]),
    isUnbroken: true,
    content: renderTable({
      columns: [{ heading: "Tank" }, ...FIGURE_COLUMNS],
      rows: result.tanks.map((tank) => buildCells(tank.name, tank[stageName])),
      totalRow: [`Total in ${result.massBasis}`, ...blankCells, formatNumber(totalT, 3)],
    }),
  };
}

function buildCells(tankName, figures) {
  const { reading, freeWaterCm, vcf, vcfMethod } = figures;
  const waterLine = freeWaterCm ? `\nWater ${formatQuantity(freeWaterCm, "cm")}` : "";
  return [
    renderText(tankName, describeReading(reading) + waterLine),
    formatNumber(figures.observedVolumeM3, 3),
    formatNumber(figures.freeWaterM3, 3),
    formatNumber(figures.oilVolumeM3, 3),
    formatUnrounded(figures.temperatureC, 1),
    formatUnrounded(figures.density15TPerM3, 4),
    vcf && formatVcf(vcf, vcfMethod),
    formatNumber(figures.standardVolumeM3, 3),
    formatUnrounded(figures.weightFactorTPerM3, 4),
    formatNumber(figures.massT, 3),
  ];
}

/** An input is used unrounded, so it prints with every decimal that was entered. */
function formatUnrounded(value, minDecimalCount) {
  const [paddedText, fullText] = [formatNumber(value, minDecimalCount), formatNumber(value)];
  return fullText.length > paddedText.length ? fullText : paddedText;
}
