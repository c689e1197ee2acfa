import QueryScreen from "@/src/components/QueryScreen";
import { useCalculation } from "@/src/hooks/useCalculations";

/** Renders `children(calculation)`: the saved record of `calculationId`, or null without an id. */
export default function CalculationLoader({ calculationId, title, children }) {
  if (!calculationId) return children(null);
  return (
    <SavedCalculation calculationId={calculationId} title={title}>
      {children}
    </SavedCalculation>
  );
}

function SavedCalculation({ calculationId, title, children }) {
  const calculationQuery = useCalculation(calculationId);
  return (
    <QueryScreen query={calculationQuery} title={title}>
      {children}
    </QueryScreen>
  );
}
