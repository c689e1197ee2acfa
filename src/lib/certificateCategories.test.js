import { expect, it } from "vitest";

import { getCertificateCategory, suggestExpiry, suggestTitle } from "./certificateCategories";

it.each([
  ["medicalFitness", "2027-03-01", "2029-02-28"],
  ["iopp", "2027-03-01", "2032-02-29"],
  ["iopp", null, null],
  ["passport", "2027-03-01", null],
])("suggests for %s issued on %s the expiry %s", (category, issued, expectedExpiry) => {
  expect(suggestExpiry({ category, issued })).toBe(expectedExpiry);
});

it("suggests no title for the custom category", () => {
  expect(suggestTitle("other")).toBe("");
});

it("reads an unknown category as the custom one", () => {
  expect(getCertificateCategory("polarCode").label).toBe("Other certificate");
});
