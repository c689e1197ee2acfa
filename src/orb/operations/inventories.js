import { defineTime } from "../fields";
import { BILGE_TANKS, SLUDGE_TANKS } from "../tankScopes";
import { createBlock, formatVolume } from "../wording";
import { buildSludgeTankBlock } from "./sludgeTankBlock";

const INVENTORY_TIME = defineTime("completedAt", "Inventory");

export const weeklySludgeInventory = {
  title: "Weekly sludge inventory",
  code: "C",
  itemNumbers: "11.1 to 11.3",
  fields: [
    INVENTORY_TIME,
    { type: "inventory", name: "tanks", scope: SLUDGE_TANKS, isInventory: true },
  ],
  buildBlocks: ({ tanks }) => tanks.map((tank) => buildSludgeTankBlock(tank)),
};

export const bilgeTankInventory = {
  title: "Bilge tank inventory",
  code: "I",
  fields: [INVENTORY_TIME, { type: "inventory", name: "tanks", scope: BILGE_TANKS }],
  buildBlocks: ({ tanks }) => [
    createBlock("I", [
      "",
      "Weekly inventory of bilge water tanks (listed under item 3.3)",
      ...tanks.map(
        ({ name, capacityM3, afterM3 }) =>
          `${name}, capacity ${formatVolume(capacityM3)}, ${formatVolume(afterM3)} retained`,
      ),
    ]),
  ],
};
