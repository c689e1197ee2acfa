import { expect, it } from "vitest";

import { canAcceptAssumedUnits, createDraft, evaluateDraft } from "./importDrafts";

function createSludgeDraft(text) {
  return { ...createDraft({ name: "Sludge Tank", text }, []), fields: { content: "sludge" } };
}

function evaluateNewTank(draft) {
  return evaluateDraft(draft, { tanks: [], signs: {} });
}

it.each([
  ["0,0\n1200,800", ["levelUnit", "volumeUnit"]],
  ["Sounding,Volume\n0,0\n120,800", ["levelUnit", "volumeUnit"]],
  ["Sounding (cm),Volume\n0,0\n120,800", ["volumeUnit"]],
  ["Sounding,Volume (m3)\n0,0\n1200,800", ["levelUnit"]],
])("imports nothing until the units that %j omits are chosen", (text, unitQuestions) => {
  expect(evaluateNewTank(createSludgeDraft(text))).toMatchObject({
    table: { unitQuestions },
    entry: null,
  });
});

it("reads a table without units as cm and m³ once the user accepts them", () => {
  const draft = { ...createSludgeDraft("0,0\n200,40"), acceptsAssumedUnits: true };

  expect(evaluateNewTank(draft).entry.input.calibration[1]).toEqual({ levelCm: 200, volumeM3: 40 });
});

it("offers no default units for a table whose figures suggest others", () => {
  expect(canAcceptAssumedUnits(createSludgeDraft("0,0\n1600,12.4"))).toBe(false);
});

it("selects no tank to replace when the file name matches two", () => {
  const tanks = [
    { id: "first", name: "FO 1.2" },
    { id: "second", name: "FO 12" },
  ];

  expect(createDraft({ name: "fo_12", text: "0,0\n200,40" }, tanks).tankId).toBeNull();
});
