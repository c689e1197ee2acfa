import { expect, it } from "vitest";

import { createTestLogEntry, FIRST_PAGE } from "@/tests/support/logbookRecords";
import { createTestVessel } from "@/tests/support/testWorkspace";

const UNIT_SPELLINGS = ["No.1", "No. 1", "no 1", "NO1", "#1", "№1"];

/** Stores one entry for each of `texts` and returns the texts that match `query`. */
async function findMatches(query, texts) {
  const workspace = await createTestVessel();
  const { services, vesselId } = workspace;
  for (const text of texts) await createTestLogEntry(workspace, { text });
  const entries = await services.logbook.searchEntries({ vesselId, query }, FIRST_PAGE);
  return entries.map((entry) => entry.text);
}

it.each([
  ["BOWL clean", "Cleaned purifier bowl"],
  ["separateur", "Séparateur révisé"],
  ["kjolevann", "Kjølevann etterfylt"],
  ["насос", "НАСОС отремонтирован"],
  ["ΑΝΤΛΙΑ", "Η αντλία ελέγχθηκε"],
  ["主机", "检查主机"],
  ["injectors", "Renewed one injector"],
  ["51.049", "Ordered part 51.04905"],
  ["DG2", "Washed D/G 2"],
  ["A/C", "Cleaned air condition filter"],
  ["%", "Load 75 %"],
  ["_", "Alarm TE_204"],
  ["*", "Gasket 40*60"],
  ["?", "Cause unknown?"],
  ["[spare]", "Fitted [spare]"],
])("matches the query %s only with %s", async (query, text) => {
  expect(await findMatches(query, [text, "Unrelated entry"])).toEqual([text]);
});

it.each([
  ["T/C", "Washed the turbocharger", "Watch handed over"],
  ["tc", "Washed the T/C", "Watch handed over"],
  ["LO purifier", "Cleaned lube oil purifier", "Cleaned fuel purifier pilot valves"],
  ["LO", "L.O. filter changed", "Low load"],
  ["O.W.S.", "Tested the O.W.S. alarm", "Pump throws oil"],
  ["QCV", "Tested quick-closing valves", "Tested relief valves"],
  ["ME", "Indicator cards taken (ME)", "Meter read on time"],
])("matches the abbreviation in %s with %s and not with %s", async (query, text, otherText) => {
  expect(await findMatches(query, [text, otherText])).toEqual([text]);
});

it.each([
  ["turbocharger", "Washed the T/C", "Watch handed over"],
  ["main engine", "Pulled M/E piston", "Chief told me to wait"],
  ["lube oil", "Changed L.O. filter", "Changed F.O. filter"],
  ["AE", "Tested DG trips", "Started FWG"],
  ["No.2 generator", "Tested DG2 trips", "Tested DG1 trips 2 times"],
])("matches %s with its abbreviation in %s and not with %s", async (query, text, otherText) => {
  expect(await findMatches(query, [text, otherText])).toEqual([text]);
});

it.each(["No.2 diesel generator", "No.2 Generator", "#2 D/G", "AE2"])(
  "matches the query DG2 with %s and with no other unit",
  async (unitName) => {
    const texts = [`Ran ${unitName}`, "Opened DG1 cylinder No.2", "No.1 DG No.2 injector renewed"];

    expect(await findMatches("DG2", texts)).toEqual([`Ran ${unitName}`]);
  },
);

it.each([
  ["oil filter", "Changed lube-oil filter", "Changed boiler fuel filter"],
  ["piston ring", "Gauged piston (rings free)", "Gauged piston pin bearing"],
])("matches %s at the start of words: %s and not %s", async (query, text, otherText) => {
  expect(await findMatches(query, [text, otherText])).toEqual([text]);
});

it("matches a short number only as a whole number", async () => {
  const texts = ["Pulled No.4 unit", "Pulled unit 14", "Unit 2 at 400 °C", "Unit 2 gap 0.4 mm"];

  expect(await findMatches("unit 4", texts)).toEqual(["Pulled No.4 unit"]);
});

it.each(UNIT_SPELLINGS)("matches the query %s with no other unit", async (spelling) => {
  const texts = ["Greased No.1 fan", "Greased No.10 fan", "Greased No.2 fan, 1 cartridge"];

  expect(await findMatches(`${spelling} fan`, texts)).toEqual(["Greased No.1 fan"]);
});

it.each(UNIT_SPELLINGS)("matches the query No.1 with an entry that has %s", async (spelling) => {
  expect(await findMatches("No.1", [`Greased ${spelling} fan`])).toHaveLength(1);
});

it.each(["N", "No.", "No.1 f"])("keeps a match while %s is unfinished", async (query) => {
  expect(await findMatches(query, ["Greased No.1 fan"])).toHaveLength(1);
});
