import {
  defineDestination,
  definePosition,
  defineSource,
  defineVolume,
  PORT,
  QUANTITY,
  RECEIVER,
  SLOP_TANK,
  START_TIME,
  STOP_TIME,
} from "../fields";
import { BILGE_TANKS, SLUDGE_TANKS } from "../tankScopes";
import { createBlock, formatInterval, formatPosition, formatVolume } from "../wording";
import { buildSludgeTankBlock } from "./sludgeTankBlock";

const SOURCE = defineSource(BILGE_TANKS);

export const bilgeWellsToHoldingTank = definePumping({
  title: "Bilge wells to holding tank",
  keywords: "water transfer",
  methodItemNumber: "15.3",
  fields: [defineDestination(BILGE_TANKS), QUANTITY],
  describeMethod: describeDestination,
});

export const bilgeTankTransfer = definePumping({
  title: "Bilge tank transfer",
  keywords: "water",
  methodItemNumber: "15.3",
  fields: [SOURCE, defineDestination(BILGE_TANKS), QUANTITY],
  describeMethod: describeDestination,
});

export const bilgeToSludgeTank = definePumping({
  title: "Bilge water to sludge tank",
  methodItemNumber: "15.3",
  itemNumbers: "13, 14, 15.3 and C 11",
  fields: [SOURCE, defineDestination(SLUDGE_TANKS, { isInventory: true }), QUANTITY],
  describeMethod: describeDestination,
  buildExtraBlocks: ({ source, destination, quantityM3 }) => [
    buildSludgeTankBlock(destination, [
      "11.4",
      `${formatVolume(quantityM3)} collected from ${source.name}`,
    ]),
  ],
});

export const bilgeDischargeOverboard = definePumping({
  title: "Bilge water overboard",
  keywords: "discharge OWS 15 ppm",
  methodItemNumber: "15.1",
  equipment: "separator",
  fields: [
    defineSource(BILGE_TANKS, { isOptional: true, blankLabel: "Engine-room bilge wells" }),
    QUANTITY,
    definePosition("startPosition", "Start"),
    definePosition("stopPosition", "Stop"),
  ],
  describeMethod: ({ startPosition, stopPosition }) => [
    "Through 15 ppm equipment overboard",
    `Position start: ${formatPosition(startPosition)}`,
    `Position stop: ${formatPosition(stopPosition)}`,
  ],
});

export const bilgeDisposalAshore = definePumping({
  title: "Bilge water ashore",
  keywords: "disposal reception facility barge truck",
  methodItemNumber: "15.2",
  fields: [SOURCE, QUANTITY, RECEIVER, PORT],
  describeMethod: ({ receiverName, port }) => [`To ${receiverName} during port stay (${port})`],
});

export const bilgeToSlopTank = definePumping({
  title: "Bilge water to slop tank",
  methodItemNumber: "15.3",
  fields: [SOURCE, QUANTITY, SLOP_TANK, defineVolume("slopRetainedM3", "Retained in slop tank")],
  describeMethod: ({ slopTankName, slopRetainedM3 }) => [
    `Transferred to ${slopTankName}, retained in tank ${formatVolume(slopRetainedM3)}`,
  ],
});

/** Code D: the quantity and its source (13), the interval (14), then the method (15). */
function definePumping({
  methodItemNumber,
  fields,
  describeMethod,
  buildExtraBlocks,
  ...operation
}) {
  return {
    code: "D",
    itemNumbers: `13, 14, ${methodItemNumber}`,
    timeName: "stoppedAt",
    ...operation,
    fields: [START_TIME, STOP_TIME, ...fields],
    buildBlocks: (facts) => [
      createBlock(
        "D",
        ["13", ...describeSource(facts)],
        ["14", formatInterval(facts)],
        [methodItemNumber, ...describeMethod(facts)],
      ),
      ...(buildExtraBlocks?.(facts) ?? []),
    ],
  };
}

function describeSource({ source, quantityM3 }) {
  const quantityText = `${formatVolume(quantityM3)} bilge water`;
  if (!source) return [`${quantityText} from engine-room bilge wells`];
  return [
    `${quantityText} from ${source.name},`,
    `capacity ${formatVolume(source.capacityM3)}, ${formatVolume(source.afterM3)} retained`,
  ];
}

function describeDestination({ destination }) {
  return [`To ${destination.name}, retained in tank ${formatVolume(destination.afterM3)}`];
}
