import { DENSITY_15_RANGE, OIL_TEMPERATURE_RANGE } from "@/src/lib/bunkerMass";

import { findBunkerErrors, MASS_RANGE } from "../bunkerTotals";
import { defineNumber, defineText, PORT, RECEIVER, START_TIME, STOP_TIME } from "../fields";
import { FUEL_TANKS, LUBE_OIL_TANKS } from "../tankScopes";
import { createBlock, formatFigure, formatInterval, formatMass } from "../wording";

const LOCATION = defineText("location", "Port or place");
const FUEL_FIELDS = [
  defineText("fuelGrade", "Fuel grade", {
    isRemembered: true,
    hint: "As on the delivery note, such as ISO 8217 RMG 380.",
    autoCapitalize: "characters",
  }),
  defineNumber("sulphurPercent", "Sulphur", { min: 0, max: 5, unit: "%" }),
];

export const fuelBunkering = defineBunkerOperation(FUEL_TANKS, {
  title: "Fuel bunkering",
  code: "H",
  itemNumbers: "26.1 to 26.3",
  fields: [LOCATION, ...FUEL_FIELDS],
  buildBlocks: (facts) => [buildBunkeringBlock(facts, "26.3", describeFuel(facts))],
});

export const lubricatingOilBunkering = defineBunkerOperation(LUBE_OIL_TANKS, {
  title: "Lube oil bunkering in bulk",
  code: "H",
  itemNumbers: "26.1, 26.2, 26.4",
  fields: [LOCATION, defineText("oilType", "Type of oil", { isRemembered: true })],
  buildBlocks: (facts) => [buildBunkeringBlock(facts, "26.4", facts.oilType)],
});

export const fuelDebunkering = defineBunkerOperation(FUEL_TANKS, {
  title: "Fuel de-bunkering",
  code: "I",
  quantityLabel: "Removed",
  fields: [PORT, RECEIVER, ...FUEL_FIELDS],
  buildBlocks: (facts) => [
    createBlock("I", [
      "",
      `${formatMass(facts.quantityT)} of ${describeFuel(facts)} de-bunkered from tanks:`,
      ...describeTanks(facts, "removed from"),
      `De-bunkered to ${facts.receiverName} in ${facts.port}`,
      formatDatedInterval(facts),
    ]),
  ],
});

function defineBunkerOperation(scope, { fields, quantityLabel = "Added", ...operation }) {
  return {
    ...operation,
    timeName: "stoppedAt",
    fields: [
      START_TIME,
      STOP_TIME,
      ...fields,
      { type: "quantity", name: "quantityT", label: "Total quantity", ...MASS_RANGE, min: 0.001 },
      { type: "density", name: "density15TPerM3", label: "Density at 15 °C", ...DENSITY_15_RANGE },
      defineNumber("temperatureC", "Temperature", {
        ...OIL_TEMPERATURE_RANGE,
        hint: "Density and temperature turn tonnes into the tank balances. They are not printed.",
      }),
      { type: "bunkerTanks", name: "tanks", scope, quantityLabel },
    ],
    findErrors: (input) => findBunkerErrors(input, { scope, isLoading: operation.code === "H" }),
  };
}

function buildBunkeringBlock(facts, itemNumber, oilText) {
  return createBlock(
    "H",
    ["26.1", facts.location],
    ["26.2", formatDatedInterval(facts)],
    [
      itemNumber,
      `${formatMass(facts.quantityT)} of ${oilText} bunkered in tanks:`,
      ...describeTanks(facts, "added to"),
    ],
  );
}

function describeFuel({ fuelGrade, sulphurPercent }) {
  return `${fuelGrade}, ${formatFigure(sulphurPercent)}% S,`;
}

function describeTanks({ tanks }, actionText) {
  return tanks.map(
    ({ name, quantityT, totalT }) =>
      `${formatMass(quantityT)} ${actionText} ${name}, now containing ${formatMass(totalT)}`,
  );
}

function formatDatedInterval(facts) {
  return formatInterval({ ...facts, blockDay: null });
}
