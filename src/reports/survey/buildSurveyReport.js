import { AIR_BUOYANCY_T_PER_M3 } from "@/src/lib/bunkerMass";
import { formatChange, formatNumber, formatQuantity } from "@/src/lib/numbers";
import { VCF_METHODS } from "@/src/lib/vcfMethods";

import { renderRemark, renderSignatures } from "../blocks";
import { buildReport } from "../buildReport";
import { renderTable } from "../table";
import { buildStageSection } from "./stageSection";
import { buildTitleBlock, describeDifference, renderComparison } from "./surveyBlocks";

const CHANGE_COLUMNS = [
  { heading: "Tank", widthPercent: 46 },
  ...["Opening", "Closing", "Change"].map((heading) => ({ heading, unit: "t", isFigure: true })),
];

/** The signatures precede the readings, so that they share a page with the result. */
export function buildSurveyReport(result) {
  return buildReport({
    ...buildTitleBlock(result),
    title: "Bunker survey report",
    sections: [
      {
        heading: `Quantity received, in ${result.massBasis}`,
        lead: describeDifference(result.comparison),
        content: renderComparison(result.comparison),
      },
      {
        heading: "Change by tank",
        isUnbroken: true,
        content: renderTankChanges(result),
      },
      {
        heading: "Signatures",
        lead: `Those who sign below witnessed the readings of this report on ${result.vessel.name}.`,
        isUnbroken: true,
        content: renderSignatures([
          { role: "For the vessel", ...result.officer },
          { role: "For the supplier" },
          { role: "Surveyor, if attending" },
        ]),
      },
      ...["opening", "closing"].map((stageName) => buildStageSection(result, stageName)),
      { heading: "Method", isUnbroken: true, content: describeMethod(result).map(renderRemark) },
    ],
  });
}

function renderTankChanges({ tanks, comparison }) {
  return renderTable({
    columns: CHANGE_COLUMNS,
    rows: tanks.map((tank) => buildChangeCells(tank.name, tank.opening.massT, tank.closing.massT)),
    totalRow: buildChangeCells("Total", comparison.openingMassT, comparison.closingMassT),
  });
}

function buildChangeCells(label, openingMassT, closingMassT) {
  return [
    label,
    formatNumber(openingMassT, 3),
    formatNumber(closingMassT, 3),
    formatChange(closingMassT - openingMassT, null, 3),
  ];
}

function describeMethod({ tanks, massBasis }) {
  const buoyancyText = formatQuantity(AIR_BUOYANCY_T_PER_M3, "t/m³");
  const factorText = massBasis === "air" ? `density − ${buoyancyText} (Table 56)` : "density";
  return [
    "Net oil = gauged volume − free water. Volume at 15 °C = net oil × VCF. Mass = volume at 15 °C × WCF. Each figure is rounded as printed before it is used.",
    `Density is at 15 °C in vacuum. Weight conversion factor (WCF) for mass in ${massBasis} = ${factorText}.`,
    `Volume correction factor (VCF): ${describeVcfMethods(tanks)}.`,
  ];
}

/** Names the readings of each method when the survey uses several. */
function describeVcfMethods(tanks) {
  const readings = tanks.flatMap(({ name, opening, closing }) => [
    { name: `${name} opening`, vcfMethod: opening.vcfMethod },
    { name: `${name} closing`, vcfMethod: closing.vcfMethod },
  ]);
  const methods = VCF_METHODS.map(({ value, label }) => ({
    label,
    names: readings.filter(({ vcfMethod }) => vcfMethod === value).map(({ name }) => name),
  })).filter(({ names }) => names.length > 0);
  if (methods.length <= 1) return methods[0]?.label ?? "not used";
  return methods.map(({ label, names }) => `${label} for ${names.join(", ")}`).join("; ");
}
