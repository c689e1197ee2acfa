import { getTankContent } from "@/src/lib/tankContents";
import { FUEL_TANKS, LUBE_OIL_TANKS } from "@/src/orb/tankScopes";

import { formatTonnes, sumSheetFigures } from "./surveyMass";

/**
 * Returns the route params of the ORB form for a finished survey's `result`, or null when it
 * received nothing. A tank that is not among the current `tanks` is left for the user to choose.
 */
export function buildOrbDraft(result, tanks) {
  const filledTanks = result.tanks.filter((tank) => tank.changeT > 0);
  if (filledTanks.length === 0 || result.comparison.receivedMassT <= 0) return null;

  const [mainTank] = [...filledTanks].sort((first, second) => second.changeT - first.changeT);
  const isLubeOil = getTankContent(mainTank.content).group === "lubeOil";
  const scope = isLubeOil ? LUBE_OIL_TANKS : FUEL_TANKS;
  const selectableIds = tanks.filter(scope.includesTank).map((tank) => tank.id);
  const { fuelGrade, sulphurPercent } = result;
  return {
    operation: isLubeOil ? "lubricatingOilBunkering" : "fuelBunkering",
    input: {
      ...(isLubeOil ? { oilType: fuelGrade } : { fuelGrade, sulphurPercent }),
      location: result.port,
      startedAt: result.opening.takenAt,
      stoppedAt: result.closing.takenAt,
      density15TPerM3: mainTank.closing.density15TPerM3,
      temperatureC: mainTank.closing.temperatureC,
      quantityT: result.comparison.receivedMassT,
      tanks: filledTanks.map(({ id, changeT, closing }) => ({
        tankId: selectableIds.includes(id) ? id : "",
        quantityT: changeT,
        totalT: closing.massT,
        gauging: { totalT: closing.massT, volumeM3: closing.observedVolumeM3 },
      })),
    },
  };
}

/** Names what a survey cannot know: the pumping times, and the tank that fuel was drawn from. */
export function describeOrbDraftChecks({ input }) {
  const timeText =
    "Start and stop are filled in with the times of your readings. Change them to the pumping times.";
  const addedT = sumSheetFigures(input.tanks.map((tank) => tank.quantityT));
  if (addedT === input.quantityT) return timeText;
  return `${timeText} The filled tanks gained ${formatTonnes(addedT)}, but ${formatTonnes(input.quantityT)} was received. Correct the tonnes added to the tank that was in use, so that the two agree.`;
}
