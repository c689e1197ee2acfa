import fc from "fast-check";
import { expect, it } from "vitest";

import {
  addOfficer,
  buildInventory,
  createOrbVessel,
  getBalanceM3,
  parseMarchTime,
  recordVolume,
  saveEntry,
} from "@/tests/support/orbWorkspace";

const TANK_KEYS = ["sludge", "wasteOil"];
const OPENING_LITRES = { sludge: 5000, wasteOil: 1000 };

// Few distinct minutes, so that events often share one and backdating is the rule.
const minute = fc.integer({ min: 0, max: 5 });
const litres = fc.integer({ min: 1, max: 3000 });
const tankKey = fc.constantFrom(...TANK_KEYS);
const entry = fc.oneof(
  fc.record({
    minute,
    tankKey,
    litres,
    beforeLitres: fc.option(litres, { freq: 2 }),
    retainedLitres: fc.option(litres, { freq: 2 }),
  }),
  fc.record({ minute, tankKey, litres }),
  fc.record({ minute, inventoryLitres: fc.tuple(litres, litres) }),
);
const action = fc.oneof(
  { arbitrary: fc.record({ type: fc.constant("save"), entry }), weight: 3 },
  fc.record({ type: fc.constant("edit"), index: fc.nat(), entry }),
  fc.record({ type: fc.constant("delete"), index: fc.nat() }),
  fc.record({ type: fc.constant("sound"), minute, tankKey, litres }),
);

it("always gives the latest measurement plus the later deltas", async () => {
  const property = fc.asyncProperty(
    fc.array(action, { minLength: 8, maxLength: 25 }),
    async (actions) => {
      const workspace = await createOrbVessel({ sludge: 5, wasteOil: 1 });
      const records = [];
      for (const nextAction of actions) {
        await applyAction(workspace, records, nextAction);
        for (const key of TANK_KEYS) {
          expect(await getBalanceM3(workspace, workspace.tanks[key])).toBe(
            calculateExpectedLitres(records, key) / 1000,
          );
        }
      }
    },
  );

  await fc.assert(property, { seed: 20270311, numRuns: 40 });
});

/** `records` is the model: `{ entryId?, minute, events }` for each user action, in insertion order. */
async function applyAction(workspace, records, { type, index, entry, ...sounding }) {
  const { services, tanks } = workspace;
  const entryRecords = records.filter((record) => record.entryId);
  const record = entryRecords[index % entryRecords.length];
  if (type === "sound") {
    await recordVolume(
      workspace,
      tanks[sounding.tankKey],
      sounding.litres / 1000,
      parseMarchTime(`03 12:0${sounding.minute}`),
    );
    records.push({
      minute: sounding.minute,
      events: [{ key: sounding.tankKey, measuredLitres: sounding.litres }],
    });
  } else if (type === "save") {
    const { id } = await saveEntry(workspace, buildInput(tanks, entry));
    records.push({ entryId: id, minute: entry.minute, events: buildModelEvents(entry) });
  } else if (type === "edit" && record) {
    await services.orbEntries.updateEntry(record.entryId, addOfficer(buildInput(tanks, entry)), {
      isConfirmed: true,
    });
    Object.assign(record, { minute: entry.minute, events: buildModelEvents(entry) });
  } else if (record) {
    await services.orbEntries.deleteEntry(record.entryId);
    records.splice(records.indexOf(record), 1);
  }
}

function buildInput(
  tanks,
  { minute, tankKey, litres, beforeLitres, retainedLitres, inventoryLitres },
) {
  const dayAndTime = `03 12:0${minute}`;
  if (inventoryLitres)
    return buildInventory(
      tanks,
      dayAndTime,
      inventoryLitres.map((value) => value / 1000),
    );
  return {
    operation: "sludgeTankTransfer",
    completedAt: parseMarchTime(dayAndTime),
    source: { ...tanks[tankKey], beforeM3: beforeLitres && beforeLitres / 1000 },
    destination: {
      ...tanks[getOtherKey(tankKey)],
      retainedM3: retainedLitres && retainedLitres / 1000,
    },
    quantityM3: litres / 1000,
  };
}

function buildModelEvents({ tankKey, litres, beforeLitres, retainedLitres, inventoryLitres }) {
  if (inventoryLitres)
    return TANK_KEYS.map((key, index) => ({ key, measuredLitres: inventoryLitres[index] }));
  return [
    { key: tankKey, measuredLitres: beforeLitres },
    { key: tankKey, deltaLitres: -litres },
    { key: getOtherKey(tankKey), deltaLitres: litres },
    { key: getOtherKey(tankKey), measuredLitres: retainedLitres },
  ];
}

/** The sort is stable, so records of one minute stay in insertion order. */
function calculateExpectedLitres(records, key) {
  return [...records]
    .sort((left, right) => left.minute - right.minute)
    .flatMap((record) => record.events.filter((event) => event.key === key))
    .reduce(
      (total, { measuredLitres, deltaLitres = 0 }) => measuredLitres ?? total + deltaLitres,
      OPENING_LITRES[key],
    );
}

function getOtherKey(key) {
  return TANK_KEYS.find((otherKey) => otherKey !== key);
}
