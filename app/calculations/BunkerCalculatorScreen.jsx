import { useState } from "react";

import { buildBunkerSteps, BUNKER_NOTES } from "@/src/calculators/bunker/bunkerWorking";
import { evaluateBunker } from "@/src/calculators/bunker/evaluateBunker";
import { getDefaultReadingMode, READING_MODES } from "@/src/calibration/tankReading";
import ErrorState from "@/src/components/ErrorState";
import QueryScreen from "@/src/components/QueryScreen";
import SegmentedControl from "@/src/components/SegmentedControl";
import { useTank, useTanks } from "@/src/hooks/useTanks";
import { useActiveVessel } from "@/src/hooks/useVessels";
import { formatNumber, formatQuantity } from "@/src/lib/numbers";
import { getTankContent } from "@/src/lib/tankContents";
import { formatVcf, getVcfMethod, VCF_METHODS } from "@/src/lib/vcfMethods";

import ReadingFields, { BLANK_READING } from "../tanks/ReadingFields";
import BunkerTankField from "./BunkerTankField";
import CalculationLoader from "./CalculationLoader";
import CalculatorFrame from "./CalculatorFrame";
import CorrectionFields from "./CorrectionFields";
import { useCalculationSaving } from "./useCalculationSaving";
import { useCalculatorForm } from "./useCalculatorForm";

const TITLE = "Bunker calculator";
const BLANK_VALUES = {
  ...BLANK_READING,
  tankId: null,
  temperatureC: "",
  density15TPerM3: "",
  vcfMethod: VCF_METHODS[0].value,
  manualVcf: "",
  title: "",
};

/** Route params, all optional: `calculationId` to reopen a calculation, `tankId` to preselect a tank. */
export default function BunkerCalculatorScreen({ route }) {
  const { calculationId, tankId } = route.params ?? {};
  const tanksQuery = useTanks(useActiveVessel()?.id ?? null);
  return (
    <QueryScreen query={tanksQuery} title={TITLE}>
      {(tanks) => (
        <CalculationLoader calculationId={calculationId} title={TITLE}>
          {(savedProps) => (
            <BunkerCalculator tanks={tanks} initialTankId={tankId} {...savedProps} />
          )}
        </CalculationLoader>
      )}
    </QueryScreen>
  );
}

function BunkerCalculator({ tanks, initialTankId, calculation, onSaved }) {
  const form = useCalculatorForm(calculation?.inputs ?? buildInitialValues(tanks, initialTankId));
  const { values, setFieldValue } = form;
  const [hasSelectedMode, setHasSelectedMode] = useState(false);
  // A saved calculation can name a tank that has since been deleted.
  const tankQuery = useTank(findTank(tanks, values.tankId)?.id ?? null);
  const tank = tankQuery.data ?? null;
  const evaluation = evaluateBunker(tank, values);
  const { errors, outputs } = evaluation;
  const saving = useCalculationSaving({
    kind: "bunker",
    defaultTitle: tank?.name ?? "Bunker quantity",
    form,
    result: outputs && { outputs, resultText: formatQuantity(outputs.massInAirT, "t", 2) },
    areTanksLoaded: !tankQuery.isFetching,
    calculation,
    onSaved,
  });

  function selectMode(mode) {
    setHasSelectedMode(true);
    setFieldValue("mode", mode);
  }

  // A tank's defaults do not replace a selected mode, the mode of a typed reading, or the edition.
  function applyTankDefaults(tankId) {
    if (tankId === null) return;
    const { mode, vcfMethod } = getTankDefaults(findTank(tanks, tankId));
    const readingText = values.mode === "volume" ? values.observedVolumeM3 : values.readingCm;
    if (!hasSelectedMode && readingText === "") setFieldValue("mode", mode);
    const isSameTable =
      getVcfMethod(vcfMethod).vcfTable === getVcfMethod(values.vcfMethod).vcfTable;
    if (!isSameTable) setFieldValue("vcfMethod", vcfMethod);
  }

  return (
    <CalculatorFrame
      title={TITLE}
      form={form}
      saving={saving}
      panel={buildPanel(evaluation)}
      steps={outputs ? buildBunkerSteps(tank, evaluation) : []}
      notes={BUNKER_NOTES}
    >
      <SegmentedControl
        label="Measured by"
        options={READING_MODES}
        value={values.mode}
        onChange={selectMode}
      />
      <BunkerTankField form={form} tanks={tanks} onSelect={applyTankDefaults} />
      {tankQuery.error ? (
        <ErrorState error={tankQuery.error} onRetry={() => tankQuery.refetch()} />
      ) : null}
      <ReadingFields
        form={form}
        tank={tank}
        errors={errors}
        volumeM3={evaluation.gauging?.volumeM3}
      />
      <CorrectionFields form={form} errors={errors} />
    </CalculatorFrame>
  );
}

function findTank(tanks, tankId) {
  return tanks.find((tank) => tank.id === tankId);
}

function getTankDefaults(tank) {
  return { mode: getDefaultReadingMode(tank), vcfMethod: getTankContent(tank.content).vcfMethod };
}

function buildInitialValues(tanks, tankId) {
  const tank = findTank(tanks, tankId);
  if (tank) return { ...BLANK_VALUES, tankId, ...getTankDefaults(tank) };
  return { ...BLANK_VALUES, mode: tanks.length > 0 ? "sounding" : "volume" };
}

function buildPanel({ gauging, correction, outputs }) {
  return {
    label: "Mass in air",
    value: formatNumber(outputs?.massInAirT, 2),
    unit: "t",
    details: [
      { label: "Observed", value: formatQuantity(gauging?.volumeM3, "m³", 3) },
      {
        label: "VCF",
        value: correction ? formatVcf(correction.vcf, correction.vcfMethod) : formatNumber(null),
      },
      { label: "At 15 °C", value: formatQuantity(outputs?.standardVolumeM3, "m³", 2) },
    ],
  };
}
