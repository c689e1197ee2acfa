import { useWatch } from "react-hook-form";

import { parseDecimal } from "@/src/lib/numbers";
import { calculateContents } from "@/src/orb/tankChanges";

/** The chosen `tank` of a tank field, with the results of calculateContents for the current text. */
export function useTankContents({ control }, { name, sign, quantityName }, tanks) {
  const [value, quantityText] = useWatch({ control, name: [name, quantityName] });
  const tank = tanks.find(({ id }) => id === value.tankId);
  if (!tank) return { tank };
  const contents = calculateContents({
    balanceM3: tank.balanceM3,
    deltaM3: sign * (parseVolume(quantityText) ?? 0),
    soundedBeforeM3: parseVolume(value.beforeM3),
    soundedAfterM3: parseVolume(value.retainedM3),
  });
  return { tank, hasText: Boolean(value.beforeM3 || value.retainedM3), ...contents };
}

function parseVolume(text) {
  const volumeM3 = parseDecimal(text);
  return Number.isFinite(volumeM3) ? volumeM3 : null;
}
