import {
  COMPLETION_TIME,
  defineDestination,
  defineSource,
  defineTank,
  defineText,
  defineVolume,
  PORT,
  QUANTITY,
  RECEIVER,
  SLOP_TANK,
} from "../fields";
import { BILGE_TANKS, FUEL_TANKS, SLUDGE_TANKS, UNLISTED_TANKS } from "../tankScopes";
import { createBlock, formatDuration, formatVolume, roundQuantity } from "../wording";
import { buildSludgeTankBlock } from "./sludgeTankBlock";

const RUNNING_TIME = { type: "duration", name: "durationMinutes", label: "Running" };

export const manualSludgeCollection = {
  title: "Sludge collected by hand",
  keywords: "manual collection",
  code: "C",
  itemNumbers: "11.1 to 11.4",
  fields: [
    COMPLETION_TIME,
    defineSource(UNLISTED_TANKS, {
      isOptional: true,
      blankLabel: "Not a registered tank",
      printsRetained: false,
    }),
    defineText("sourceDescription", "Collected from", {
      hint: "Such as No.2 generator sump.",
      isVisible: (values) => !values.source?.tankId,
    }),
    defineDestination(SLUDGE_TANKS, { isInventory: true }),
    QUANTITY,
  ],
  buildBlocks: ({ source, sourceDescription, destination, quantityM3 }) => [
    buildSludgeTankBlock(destination, [
      "11.4",
      `${formatVolume(quantityM3)} collected from ${source?.name ?? sourceDescription}`,
    ]),
  ],
};

export const sludgeDisposalAshore = defineDisposal({
  title: "Sludge disposal ashore",
  keywords: "reception facility barge truck",
  itemNumbers: "12.1",
  fields: [QUANTITY, RECEIVER, PORT],
  describeMethod: ({ receiverName, port }) => [`to ${receiverName} during port stay (${port})`],
});

export const sludgeTankTransfer = defineDisposal({
  title: "Sludge transfer",
  itemNumbers: "12.2",
  fields: [defineDestination(SLUDGE_TANKS), QUANTITY],
  subject: "sludge transferred",
  describeMethod: describeDestination,
});

export const sludgeWaterDrain = defineDisposal({
  title: "Water drained to bilge tank",
  itemNumbers: "12.2",
  fields: [defineDestination(BILGE_TANKS), QUANTITY],
  subject: "water drained",
  describeMethod: describeDestination,
});

export const sludgeIncineration = defineBurning("incinerator", {
  title: "Sludge incinerated",
  keywords: "incineration burning",
  itemNumbers: "12.3",
});

export const sludgeBoilerBurning = defineBurning("boiler", {
  title: "Sludge burned in boiler",
  keywords: "burning",
  itemNumbers: "12.4",
});

export const sludgeWaterEvaporation = defineDisposal({
  title: "Water evaporated",
  keywords: "sludge evaporation",
  itemNumbers: "12.4",
  fields: [QUANTITY],
  subject: "water evaporated",
  describeMethod: () => [],
});

export const sludgeFuelRegeneration = defineDisposal({
  title: "Fuel regenerated from sludge",
  keywords: "regeneration",
  itemNumbers: "12.4",
  fields: [
    QUANTITY,
    defineTank("fuelTank", "Fuel to tank", {
      scope: FUEL_TANKS,
      sign: 1,
      quantityName: "fuelM3",
      printsRetained: false,
    }),
    defineVolume("fuelM3", "Fuel recovered"),
    defineTank("waterTank", "Water to tank", {
      scope: BILGE_TANKS,
      sign: 1,
      quantityName: "waterM3",
      printsRetained: false,
    }),
    defineVolume("waterM3", "Water separated", { min: 0 }),
  ],
  findErrors: ({ quantityM3, fuelM3, waterM3 }) =>
    roundQuantity(fuelM3 + waterM3) > quantityM3
      ? { waterM3: `Fuel and water add up to more than the ${formatVolume(quantityM3)} of sludge.` }
      : {},
  describeMethod: ({ fuelTank, fuelM3, waterTank, waterM3 }) => [
    `disposed by regeneration of ${formatVolume(fuelM3)} fuel in ${fuelTank.name}`,
    `and ${formatVolume(waterM3)} water in ${waterTank.name}`,
  ],
});

export const sludgeToSlopTank = defineDisposal({
  title: "Sludge to slop tank",
  itemNumbers: "12.4",
  fields: [QUANTITY, SLOP_TANK],
  describeMethod: ({ slopTankName }) => [`transferred to ${slopTankName}`],
});

/** Every item 12 states the quantity, the source tank and its retained content, then the method. */
function defineDisposal({ fields, subject = "sludge", describeMethod, ...operation }) {
  return {
    ...operation,
    code: "C",
    fields: [COMPLETION_TIME, defineSource(SLUDGE_TANKS), ...fields],
    buildBlocks(facts) {
      const { quantityM3, source } = facts;
      const methodLines = describeMethod(facts);
      const sourceLine = `${formatVolume(quantityM3)} ${subject} from ${source.name}, ${formatVolume(source.afterM3)} retained`;
      const firstLine = methodLines.length > 0 ? `${sourceLine},` : sourceLine;
      return [createBlock("C", [operation.itemNumbers, firstLine, ...methodLines])];
    },
  };
}

function defineBurning(equipment, operation) {
  return defineDisposal({
    ...operation,
    equipment,
    fields: [QUANTITY, RUNNING_TIME],
    describeMethod: ({ durationMinutes }) => [
      `burned in ${equipment} for ${formatDuration(durationMinutes)}`,
    ],
  });
}

function describeDestination({ destination }) {
  return [`to ${destination.name}, retained in tank ${formatVolume(destination.afterM3)}`];
}
