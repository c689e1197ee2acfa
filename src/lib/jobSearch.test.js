import { expect, it } from "vitest";

import { LIBRARY_JOBS } from "./jobLibrary";
import { searchJobs } from "./jobSearch";
import { ABBREVIATIONS, SYNONYMS, SYSTEM_KEYWORDS } from "./jobVocabulary";

function searchTexts(query) {
  return searchJobs(query).map((job) => job.text);
}

it("returns every job for a blank query", () => {
  expect(searchJobs("  ")).toHaveLength(844);
});

it.each(["stuffing box rings", "RINGS Stuffing", " stuff  ring ", "stüffing, box & rings."])(
  "requires every word of %j, ignoring order, case, accents and punctuation",
  (query) => {
    expect(searchTexts(query)).toEqual(["Clean and inspect stuffing box rings"]);
  },
);

it("does not match the middle of a word", () => {
  expect(searchTexts("ring")).not.toContain("Measure crosshead bearing clearances");
});

it.each([
  ["ME", "Clean and inspect stuffing box rings"],
  ["M/E air cooler", "Brush water tubes of main engine air cooler"],
  ["AE", "Test diesel generator overspeed trip"],
  ["d/g relay", "Test diesel generator reverse power relay"],
  ["T/C", "Exchange diesel generator turbocharger cartridge"],
  ["F.O. purifier", "Open and clean fuel oil purifier bowl"],
  ["purifier lo", "Soak and brush lube oil purifier disc stack"],
  ["FWG", "Wash fresh water generator demister"],
  ["OWS", "Renew oily water separator coalescer elements"],
])("expands the abbreviation in %j", (query, expectedText) => {
  expect(searchTexts(query)).toContain(expectedText);
});

it.each([
  ["ME", "Measure alternator air gap"],
  ["me", "Fit new mechanical seal to centrifugal pump"],
  ["FO", "Send foam concentrate sample for testing"],
  ["LO", "Blow through boiler gauge glasses"],
  ["purifier lo", "Inspect purifier lock ring threads and alignment marks"],
  ["AE", "Run a settling test on sewage aeration tank sludge"],
  ["DG", "Wash fresh water generator demister"],
  ["SCR", "Replace oil separator element in the screw compressor"],
  ["T/C", "Empty and clean scavenge drain tank"],
])("does not match the abbreviation in %j to %j", (query, unrelatedText) => {
  expect(searchTexts(query)).not.toContain(unrelatedText);
});

it.each([
  ["meg", "Megger test isolated motors and record insulation resistance"],
  ["foa", "Send foam concentrate sample for testing"],
  ["loc", "Lock bilge overboard valve and record the seal number"],
])("matches %j, which starts with an abbreviation, as the start of a word", (query, text) => {
  expect(searchTexts(query)).toContain(text);
});

it("reads an unfinished last term as a word's start when its abbreviation matches nothing", () => {
  expect(searchTexts("wheeled fo")).toEqual([
    "Examine wheeled foam extinguisher and portable foam applicator",
  ]);
});

it("keeps the meaning of an abbreviation that a space ends", () => {
  expect(searchTexts("wheeled fo ")).toEqual([]);
});

it.each([
  ["separator bowl", "Crack test purifier bowl body"],
  ["replace piston rings", "Renew main engine piston rings"],
  ["economiz", "Soot blow exhaust gas economiser"],
  ["ME fuel valves", "Replace main engine fuel injectors with overhauled spares"],
  ["exhaust gas boiler soot", "Soot blow exhaust gas economiser"],
  ["aux engine overspeed", "Test diesel generator overspeed trip"],
])("matches the synonym in %j", (query, expectedText) => {
  expect(searchTexts(query)).toContain(expectedText);
});

it("keeps the literal matches of a phrase that has a synonym", () => {
  expect(searchTexts("air bottle")).toContain(
    "Charge emergency air bottle with the emergency compressor",
  );
});

it.each(["No.2 DG", "DG no 2", "DG#2", "DG2", "D/G 2", "A/E-2", "DG unit 4"])(
  "ignores the unit number in %j",
  (unitName) => {
    expect(searchTexts(`${unitName} overspeed`)).toEqual(["Test diesel generator overspeed trip"]);
  },
);

it.each([
  ["stuffing box cleaning", "Clean and inspect stuffing box rings"],
  ["scavenge inspection", "Inspect pistons and rings through the scavenge ports"],
  ["bulkhead gland greasing", "Grease shaft bulkhead gland"],
])("matches the noun in %j to its verb", (query, expectedText) => {
  expect(searchTexts(query)).toContain(expectedText);
});

it.each([
  ["compression", "compressor"],
  ["rubbing", "rubber"],
  ["station", "stator"],
])("does not match %j with %j, which only starts like it", (query, otherWord) => {
  expect(searchTexts(query).filter((text) => !text.includes(query))).not.toContainEqual(
    expect.stringContaining(otherWord),
  );
});

it("matches a plural term to its singular", () => {
  expect(searchTexts("glands")).toContain("Repack leaking pump gland");
});

it("does not match a job by the other equipment in its system's name", () => {
  expect(searchTexts("valve")).not.toContain("Repack leaking pump gland");
});

it.each(["%", "[a-z]*", "constructor", "насос"])("treats %j as plain text", (query) => {
  expect(searchJobs(query)).toEqual([]);
});

it("finds each job by its own text", () => {
  expect(LIBRARY_JOBS.filter((job) => !searchJobs(job.text).includes(job))).toEqual([]);
});

it("has a job for each abbreviation and synonym", () => {
  const terms = [...ABBREVIATIONS, ...SYNONYMS].map(([term]) => term);

  expect(terms.filter((term) => searchJobs(`${term} `).length === 0)).toEqual([]);
});

it("has keywords only for systems of the library", () => {
  const systems = LIBRARY_JOBS.map((job) => job.system);

  expect(systems).toEqual(expect.arrayContaining(Object.keys(SYSTEM_KEYWORDS)));
});
