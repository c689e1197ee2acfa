import { useState } from "react";

import QueryScreen from "@/src/components/QueryScreen";
import { useCalculation } from "@/src/hooks/useCalculations";

/**
 * Renders `children({ calculation, onSaved })`, which useCalculationSaving takes. `calculation` is
 * the record of `calculationId`, or null without an id, and then follows each save.
 */
export default function CalculationLoader({ calculationId, title, children }) {
  const [savedCalculation, setSavedCalculation] = useState(null);

  function renderChildren(openedCalculation) {
    return children({
      calculation: savedCalculation ?? openedCalculation,
      onSaved: setSavedCalculation,
    });
  }

  if (!calculationId) return renderChildren(null);
  return (
    <OpenedCalculation calculationId={calculationId} title={title}>
      {renderChildren}
    </OpenedCalculation>
  );
}

function OpenedCalculation({ calculationId, title, children }) {
  const calculationQuery = useCalculation(calculationId);
  return (
    <QueryScreen query={calculationQuery} title={title}>
      {children}
    </QueryScreen>
  );
}
