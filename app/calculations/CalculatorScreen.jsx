import { getCalculator } from "@/src/calculators";
import { getDefaultValues, getVisibleFields } from "@/src/calculators/defineCalculator";
import { evaluateCalculator } from "@/src/calculators/evaluateCalculator";
import Banner from "@/src/components/Banner";
import DeferredContent from "@/src/components/DeferredContent";
import DetailRow from "@/src/components/DetailRow";
import RowGroup from "@/src/components/RowGroup";

import CalculationLoader from "./CalculationLoader";
import CalculatorFields from "./CalculatorFields";
import CalculatorFrame from "./CalculatorFrame";
import TankSketch from "./TankSketch";
import { useCalculationSaving } from "./useCalculationSaving";
import { useCalculatorForm } from "./useCalculatorForm";

/** Renders the definition of the route param `calculatorId`. `calculationId` reopens a saved one. */
export default function CalculatorScreen({ route }) {
  const { calculatorId, calculationId } = route.params;
  const calculator = getCalculator(calculatorId);
  return (
    <CalculationLoader
      key={calculationId ?? calculatorId}
      calculationId={calculationId}
      title={calculator.title}
    >
      {(savedProps) => <Calculator calculator={calculator} {...savedProps} />}
    </CalculationLoader>
  );
}

function Calculator({ calculator, calculation, onSaved }) {
  const { id, title, notes, sketch } = calculator;
  const form = useCalculatorForm({
    ...getDefaultValues(calculator),
    title: "",
    ...calculation?.inputs,
  });
  const { errors, panel, tableRows, result } = evaluateCalculator(calculator, form.values);
  const saving = useCalculationSaving({
    kind: id,
    defaultTitle: title,
    form,
    result,
    calculation,
    onSaved,
  });

  return (
    <CalculatorFrame
      title={title}
      form={form}
      saving={saving}
      panel={panel}
      steps={result?.steps}
      notes={notes}
    >
      {sketch ? (
        <DeferredContent>
          <TankSketch calculator={calculator} values={form.values} outputs={result?.outputs} />
        </DeferredContent>
      ) : null}
      <CalculatorFields
        fields={getVisibleFields(calculator, form.values)}
        form={form}
        errors={errors}
      />
      {result?.warning ? <Banner tone="warning" message={result.warning} /> : null}
      {tableRows.length > 0 ? (
        <DeferredContent>
          <RowGroup>
            {tableRows.map((row) => (
              <DetailRow key={row.label} {...row} isFigure />
            ))}
          </RowGroup>
        </DeferredContent>
      ) : null}
    </CalculatorFrame>
  );
}
