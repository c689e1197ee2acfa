import { describe, expect, it } from "vitest";

import {
  buildHandover,
  insertCertificateRow,
  insertEntryRow,
  insertRoutineEntries,
  insertTaskRow,
} from "@/tests/support/reportRecords";
import { extractBodyText } from "@/tests/support/reportText";
import {
  createTestTank,
  createTestVessel,
  makeVesselReadOnly,
} from "@/tests/support/testWorkspace";

async function buildHandoverText(workspace, options) {
  return extractBodyText((await buildHandover(workspace, options)).html);
}

it("numbers the selected sections in print order", async () => {
  const text = await buildHandoverText(await createTestVessel(), {
    sectionIds: ["notes", "tanks"],
  });

  expect(text).toMatch(
    /1 Tanks and quantities .* 2 Technical notes No technical notes are recorded\.$/,
  );
});

it("names the sections that it leaves out", async () => {
  const text = await buildHandoverText(await createTestVessel(), { sectionIds: ["particulars"] });

  expect(text).toContain("Not included in this report: open items, recommendations,");
});

it("states how many records the period leaves out", async () => {
  const workspace = await createTestVessel();
  await insertEntryRow(workspace, {
    kind: "recommendation",
    date: "2026-12-01",
    text: "Order seals",
  });

  expect(await buildHandoverText(workspace)).toContain(
    "No recommendations are recorded in this period. Not listed: 1 record outside this period.",
  );
});

it("prints a dash for a machine's missing figure and 0 for zero running hours", async () => {
  const workspace = await createTestVessel();
  const machine = {
    category: "pump",
    name: "Fire Pump",
    make: "Desmi",
    powerKw: 45.5,
    runningHours: 0,
  };
  await workspace.services.machinery.createMachine(workspace.vesselId, machine);

  expect(await buildHandoverText(workspace)).toContain("Pumps Fire Pump Desmi 45.5 – 0");
});

it("totals the sounded tanks and says how many it omits", async () => {
  const workspace = await createTestVessel();
  await createTestTank(workspace, { name: "Port", openingQuantityM3: 10.25 });
  await createTestTank(workspace, { name: "Starboard", openingQuantityM3: 20 });
  await createTestTank(workspace, { name: "Centre" });

  expect(await buildHandoverText(workspace)).toContain(
    "Starboard 11 Mar 2027 10:00 40.000 50 20.000 Centre – 40.000 – Not sounded HFO total Without 1 tank not sounded 30.250",
  );
});

it.each(["Pending", "Done"])("names the machine of a %s task", async (status) => {
  const workspace = await createTestVessel();
  const { id: machineryId } = await workspace.services.machinery.createMachine(workspace.vesselId, {
    category: "pump",
    name: "Fire Pump",
  });
  await insertTaskRow(workspace, { status, machineryId, text: "Renew seal" });

  expect(await buildHandoverText(workspace)).toContain(
    "Renew seal Fire Pump · Work list: Port jobs",
  );
});

it("names the calculator of a renamed calculation", async () => {
  const workspace = await createTestVessel();
  const calculation = { kind: "shaftPower", title: "Sea trial", resultText: "8200 kW" };
  await workspace.services.calculations.createCalculation(workspace.vesselId, {
    ...calculation,
    inputs: {},
    outputs: {},
  });

  expect(await buildHandoverText(workspace)).toContain(
    "11 Mar 2027 Sea trial Power from torque 8200 kW",
  );
});

it("lists no personal certificate", async () => {
  const workspace = await createTestVessel();
  await insertCertificateRow(workspace, { vesselId: null, title: "Medical" });

  expect(await buildHandoverText(workspace)).not.toContain("Medical");
});

it("flags the overdue survey of a valid certificate", async () => {
  const workspace = await createTestVessel();
  await insertCertificateRow(workspace, {
    title: "IOPP",
    expires: "2029-06-14",
    nextSurveyDue: "2027-03-10",
  });

  expect(await buildHandoverText(workspace)).toContain(
    "IOPP Survey due 10 Mar 2027 – 14 Jun 2024 14 Jun 2029 Valid Survey overdue",
  );
});

it("prints signature lines for both engineers", async () => {
  const text = await buildHandoverText(await createTestVessel(), {
    outgoingRank: "Chief Engineer",
  });

  expect(text).toContain(
    "Handed over by Name Rank Chief Engineer Date and time Signature Taken over by Name Rank Date and time Signature",
  );
});

it("builds the report of a read-only vessel", async () => {
  const workspace = await createTestVessel();
  await makeVesselReadOnly(workspace);

  expect(await buildHandover(workspace)).toMatchObject({ subject: "MV Test", day: "2027-03-11" });
});

it.each([
  [{ endDay: "2027-02-28" }, "The last day cannot be before the first day."],
  [{ sectionIds: [] }, "Choose at least one section."],
])("refuses the options %j", async (options, userMessage) => {
  await expect(buildHandover(await createTestVessel(), options)).rejects.toMatchObject({
    userMessage,
  });
});

it("refuses more than 10,000 records", async () => {
  const workspace = await createTestVessel();
  await insertRoutineEntries(workspace, { entryCount: 10_001, dayCount: 10 });

  await expect(buildHandover(workspace)).rejects.toMatchObject({ code: "handoverTooLarge" });
});

describe("user text", () => {
  async function buildHtmlWithText(text) {
    const workspace = await createTestVessel();
    const { services, vesselId } = workspace;
    await services.vessels.updateVessel(vesselId, {
      name: text,
      type: text,
      flag: text,
      mainEngineSummary: text,
    });
    const machine = {
      category: "pump",
      name: text,
      make: text,
      model: text,
      serial: text,
      notes: text,
    };
    const { id: machineryId } = await services.machinery.createMachine(vesselId, machine);
    for (const kind of ["activity", "maintenance", "outstanding", "recommendation"]) {
      await insertEntryRow(workspace, { kind, text, machineryId });
    }
    await insertTaskRow(workspace, { status: "Pending", text });
    await insertCertificateRow(workspace, { title: text, number: text });
    await createTestTank(workspace, { name: text });
    await services.notes.createNote(vesselId, { title: text, body: text });
    await services.calculations.createCalculation(vesselId, {
      kind: "bunker",
      title: text,
      inputs: {},
      outputs: {},
      resultText: text,
    });
    const options = { outgoingName: text, outgoingRank: text, relieverName: text, port: text };
    return (await buildHandover(workspace, options)).html;
  }

  it.each([
    ["<script>alert(1)</script>", "&lt;script&gt;alert(1)&lt;/script&gt;"],
    ["Замена форсунки", "Замена форсунки"],
    ["更换主机喷油器", "更换主机喷油器"],
  ])("prints %s as text in every field", async (text, expectedHtml) => {
    const referenceHtml = await buildHtmlWithText("MARKER");

    expect(await buildHtmlWithText(text)).toBe(referenceHtml.replaceAll("MARKER", expectedHtml));
  });
});
