import { expect, it } from "vitest";

import {
  buildBunkering,
  buildDischarge,
  buildEvaporation,
  buildInventory,
  createOrbVessel,
  parseMarchTime,
  recordVolume,
  saveEntry,
} from "@/tests/support/orbWorkspace";

import { entrySchema } from "./entrySchema";
import { buildFormValues } from "./formValues";
import { OPERATIONS, searchOperationGroups } from "./operations";

it.each([
  [
    "a discharge in local time",
    ({ holding }) => buildDischarge(holding, { timeBasis: "LT", timeZone: "Asia/Kolkata" }),
  ],
  ["a bunkering", buildBunkering],
  ["an inventory", (tanks) => buildInventory(tanks, "01 08:00", [4.625, 0])],
  [
    "an incineration",
    ({ sludge }) => ({
      ...buildEvaporation({ ...sludge, beforeM3: 2 }, 0.3),
      operation: "sludgeIncineration",
      durationMinutes: 455,
    }),
  ],
])("reopens %s as form text that parses to the saved input", async (_title, buildInput) => {
  const workspace = await createOrbVessel({ holding: 12 });
  const entry = await saveEntry(workspace, buildInput(workspace.tanks));

  const { input, ...context } = await workspace.services.orbForm.getInitialInput(
    workspace.vesselId,
    { entryId: entry.id },
  );

  expect(entrySchema.parse(buildFormValues(input, context))).toEqual(entry.input);
});

it("turns a partial bunkering input into form text and leaves the rest blank", () => {
  const input = {
    operation: "fuelBunkering",
    timeBasis: "LT",
    timeZone: "Asia/Singapore",
    stoppedAt: "2027-03-07T18:05:42.120Z",
    tanks: [{ tankId: "tank-1", quantityT: 300.12349, totalT: 362.5 }],
  };

  expect(buildFormValues(input, { tanks: [], now: parseMarchTime("11 10:00") })).toMatchObject({
    location: "",
    stoppedAt: { day: "2027-03-08", time: "02:05" },
    tanks: [{ tankId: "tank-1", quantityT: "300.123", totalT: "362.50", gauging: null }],
  });
});

it("lists every operation in exactly one group", () => {
  const listedIds = searchOperationGroups("").flatMap((group) =>
    group.operations.map(({ id }) => id),
  );

  expect(listedIds.sort()).toEqual(Object.keys(OPERATIONS).sort());
});

it.each([
  ["incineration", "sludgeIncineration"],
  ["sludge collection", "manualSludgeCollection"],
  ["bilge water discharge", "bilgeDischargeOverboard"],
  ["12.1", "sludgeDisposalAshore"],
])("finds the operation for %s", (query, expectedId) => {
  const operations = searchOperationGroups(query).flatMap((group) => group.operations);

  expect(operations.map(({ id }) => id)).toEqual([expectedId]);
});

it("pre-fills the tank that the operation used last time", async () => {
  const { tanks, ...workspace } = await createOrbVessel({ sludge: 5, wasteOil: 1 });
  await saveEntry(workspace, buildEvaporation(tanks.wasteOil, 0.1));

  const { input } = await workspace.services.orbForm.getInitialInput(workspace.vesselId, {
    operation: "sludgeWaterEvaporation",
  });

  expect(input.source).toEqual(tanks.wasteOil);
});

it("pre-fills a repair from the open failure", async () => {
  const workspace = await createOrbVessel();
  const failure = { failedAt: parseMarchTime("08 17:20"), reason: "Cell defective" };
  await saveEntry(workspace, { operation: "filteringEquipmentFailure", ...failure });

  const { input } = await workspace.services.orbForm.getInitialInput(workspace.vesselId, {
    operation: "filteringEquipmentRestoration",
  });

  expect(input).toMatchObject(failure);
});

it("repeats a failure's local time in its repair after a change of time zone", async () => {
  const workspace = await createOrbVessel();
  const { adapters, services, vesselId } = workspace;
  await services.orbBook.saveSettings(vesselId, { timeBasis: "LT" });
  const failedAt = { day: "2027-03-08", time: "23:20" };
  await saveEntry(workspace, {
    operation: "filteringEquipmentFailure",
    timeBasis: "LT",
    timeZone: "Asia/Dubai",
    failedAt,
    reason: "Cell defective",
  });
  adapters.clock.setTimeZone("Asia/Kolkata");

  const { input, ...context } = await services.orbForm.getInitialInput(vesselId, {
    operation: "filteringEquipmentRestoration",
  });

  expect(buildFormValues(input, context).failedAt).toEqual(failedAt);
});

it("does not offer a sounding to the inventory when an operation followed it", async () => {
  const { tanks, ...workspace } = await createOrbVessel();
  await recordVolume(workspace, tanks.sludge, 5, parseMarchTime("11 08:00"));
  await recordVolume(workspace, tanks.wasteOil, 1, parseMarchTime("11 08:00"));
  await saveEntry(workspace, buildEvaporation(tanks.wasteOil, 0.1, "11 09:00"));

  const [sludge, wasteOil] = await workspace.services.orbForm.listTanksBefore(workspace.vesselId, {
    occurredAt: parseMarchTime("11 10:00"),
  });

  expect([sludge.soundedAt, wasteOil.soundedAt]).toEqual(["2027-03-11T08:00:00.000Z", null]);
});
