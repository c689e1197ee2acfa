import { COMPLETION_TIME, defineSource, defineText, defineTime, defineVolume } from "../fields";
import { OIL_TANKS } from "../tankScopes";
import { createBlock, formatTime, formatVolume } from "../wording";

const OPTIONAL = { isOptional: true };

export const accidentalDischarge = {
  title: "Accidental discharge of oil",
  code: "G",
  itemNumbers: "22 to 25",
  timeName: "occurredAt",
  fields: [
    defineTime("occurredAt", "Discharge"),
    defineText("location", "Place or position"),
    defineSource(OIL_TANKS, {
      isOptional: true,
      blankLabel: "Not from a tank",
      printsRetained: false,
    }),
    defineVolume("quantityM3", "Approximate quantity"),
    defineText("oilType", "Type of oil", { autoCapitalize: "none" }),
    defineText("circumstances", "Circumstances and reasons", { isMultiline: true }),
  ],
  buildBlocks: (facts) => [
    createBlock(
      "G",
      ["22", formatTime(facts.occurredAt, facts)],
      ["23", facts.location],
      ["24", `About ${formatVolume(facts.quantityM3)} of ${facts.oilType}`],
      ["25", ...splitLines(facts.circumstances)],
    ),
  ],
};

export const generalRemark = {
  title: "General remark",
  code: "I",
  fields: [COMPLETION_TIME, defineText("text", "Remark", { isMultiline: true })],
  buildBlocks: ({ text }) => [createBlock("I", ["", ...splitLines(text)])],
};

export const fuelTankBallasting = defineItemForm({
  title: "Fuel tank ballasted or cleaned",
  code: "A",
  itemNumbers: "1 to 4",
  items: [
    ["1", "tankNames", "Tanks ballasted or cleaned"],
    ["2", "previousOil", "Cleaned since last oil, or the oil last carried"],
    ["3.1", "cleaningTimes", "Position and time at start and end of cleaning", OPTIONAL],
    ["3.2", "cleaningMethod", "Tanks and method, with any chemicals in m³", OPTIONAL],
    ["3.3", "cleaningWater", "Tanks that took the cleaning water, and m³", OPTIONAL],
    ["4.1", "ballastingTimes", "Position and time at start and end of ballasting", OPTIONAL],
    ["4.2", "ballastQuantity", "Ballast in m³, if the tanks were not cleaned", OPTIONAL],
  ],
  findErrors: ({ cleaningTimes, ballastingTimes }) =>
    cleaningTimes || ballastingTimes ? {} : { cleaningTimes: "Fill in item 3.1 or item 4.1." },
});

export const fuelTankWaterDischarge = defineItemForm({
  title: "Dirty ballast or cleaning water discharged",
  code: "B",
  itemNumbers: "5 to 10",
  items: [
    ["5", "tankNames", "Tanks"],
    ["6", "startPositionText", "Position at start"],
    ["7", "endPositionText", "Position at end"],
    ["8", "speedText", "Ship's speed"],
    ["9.1", "equipmentText", "Through 15 ppm equipment", OPTIONAL],
    ["9.2", "facilityText", "To reception facility", OPTIONAL],
    ["10", "quantityText", "Quantity discharged, with its unit"],
  ],
  findErrors: ({ equipmentText, facilityText }) =>
    equipmentText || facilityText ? {} : { equipmentText: "Fill in item 9.1 or item 9.2." },
});

/** One text field and one printed line for each of `items`: `[itemNumber, name, label, options?]`. */
function defineItemForm({ items, ...operation }) {
  return {
    ...operation,
    fields: [
      COMPLETION_TIME,
      ...items.map(([itemNumber, name, label, options]) =>
        defineText(name, `${itemNumber} · ${label}`, options),
      ),
    ],
    buildBlocks(facts) {
      const rows = items.map(([itemNumber, name]) => [itemNumber, facts[name]]);
      return [createBlock(operation.code, ...rows.filter(([, text]) => text))];
    },
  };
}

/** Drops empty lines, which the book does not allow. */
function splitLines(text) {
  return text
    .split("\n")
    .map((line) => line.trim())
    .filter(Boolean);
}
