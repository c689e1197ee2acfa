import { createBlock, formatVolume } from "../wording";

/** Items 11.1 to 11.3 for `tank`, followed by `extraRows`. */
export function buildSludgeTankBlock(tank, ...extraRows) {
  return createBlock(
    "C",
    ["11.1", tank.name],
    ["11.2", formatVolume(tank.capacityM3)],
    ["11.3", formatVolume(tank.afterM3)],
    ...extraRows,
  );
}
