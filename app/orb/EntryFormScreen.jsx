import QueryScreen from "@/src/components/QueryScreen";
import ScrollingEmptyState from "@/src/components/ScrollingEmptyState";
import StackScreen from "@/src/components/StackScreen";
import { useEntitlement } from "@/src/hooks/useEntitlement";
import { useInitialOrbInput } from "@/src/hooks/useOrb";
import { useActiveVessel } from "@/src/hooks/useVessels";
import { buildFormValues } from "@/src/orb/formValues";
import { OPERATIONS } from "@/src/orb/operations";
import { findMissingScope } from "@/src/orb/suggestedInput";

import EntryForm from "./EntryForm";
import OrbUpsell from "./OrbUpsell";

/**
 * Route params: `{ entryId }` edits a draft, and `{ operation, input? }` starts one. Saving returns
 * to the screen that opened the flow.
 *
 * `input` pre-fills any of the operation's fields (see src/orb/operations), as numbers, text and
 * UTC ISO instants. For "fuelBunkering":
 *
 *   { location, startedAt, stoppedAt, fuelGrade, sulphurPercent, density15TPerM3, temperatureC,
 *     quantityT, tanks: [{ tankId, quantityT, totalT, gauging?: { totalT, volumeM3 } }] }
 *
 * The tanks' `quantityT`, each rounded to 3 decimals, must add up to the entry's. Each `totalT`
 * sets its tank's balance at `stoppedAt` instead of adding to it, so fuel that a survey has already
 * recorded is not counted twice. `gauging` supplies the measured volume of that total; without it,
 * or once the user changes the total, the volume follows from the density and the temperature.
 */
export default function EntryFormScreen({ navigation, route }) {
  const { entryId, operation: operationId, input: givenInput } = route.params;
  const vessel = useActiveVessel();
  const { orbUnlocked } = useEntitlement();
  const inputQuery = useInitialOrbInput(vessel.id, { entryId, operation: operationId });

  if (!orbUnlocked) {
    return (
      <StackScreen title="ORB entry">
        <OrbUpsell />
      </StackScreen>
    );
  }

  function renderForm({ input, tanks, now }) {
    const operation = OPERATIONS[input.operation];
    const missingScope = findMissingScope(operation, tanks);
    if (!missingScope) {
      return (
        <EntryForm
          vesselId={vessel.id}
          entryId={entryId}
          operation={operation}
          initialTanks={tanks}
          defaultValues={buildFormValues({ ...input, ...givenInput }, { tanks, now })}
        />
      );
    }
    const { noun, content, includesTank } = missingScope;
    return (
      <StackScreen title={operation.title}>
        <ScrollingEmptyState
          icon="water-outline"
          title="A tank is missing"
          message={`This entry needs ${tanks.some(includesTank) ? "a second" : "a"} ${noun}.`}
          action={{
            label: "Add a tank",
            onPress: () => navigation.navigate("TankForm", { content }),
          }}
        />
      </StackScreen>
    );
  }

  return (
    <QueryScreen query={inputQuery} title="ORB entry">
      {renderForm}
    </QueryScreen>
  );
}
