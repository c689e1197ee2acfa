import { describe, expect, it } from "vitest";

import { describeExpiry, getCertificateStatus, sortByUrgency } from "./certificateStatus";

const TODAY = "2027-03-11";
const CERTIFICATE = { issued: "2019-02-02", reminderDaysBefore: 30 };

describe.each([
  ["2026-01-05", "expired", "Expired 5 Jan 2026"],
  ["2027-03-10", "expired", "Expired 1 day ago"],
  ["2027-03-11", "due", "Expires today"],
  ["2027-04-10", "due", "Expires in 30 days"],
  ["2027-04-11", "valid", "Expires in 31 days"],
  ["2029-06-14", "valid", "Expires 14 Jun 2029"],
  [null, "noExpiry", "Issued 2 Feb 2019"],
])("a certificate with expires %s", (expires, expectedStatus, expectedText) => {
  it(`has status ${expectedStatus}`, () => {
    expect(getCertificateStatus({ ...CERTIFICATE, expires }, TODAY)).toBe(expectedStatus);
  });

  it(`is described as "${expectedText}"`, () => {
    expect(describeExpiry({ ...CERTIFICATE, expires }, TODAY)).toBe(expectedText);
  });
});

it("sorts by status before expiry date", () => {
  const certificates = [
    { title: "no expiry", expires: null },
    { title: "valid", expires: "2027-05-01" },
    { title: "due later", expires: "2027-08-01", reminderDaysBefore: 180 },
    { title: "due", expires: "2027-03-20" },
    { title: "survey overdue", expires: "2030-01-01", nextSurveyDue: "2027-03-10" },
    { title: "expired", expires: "2027-03-01" },
  ].map((fields) => ({ ...CERTIFICATE, ...fields }));

  expect(sortByUrgency(certificates, TODAY).map((certificate) => certificate.title)).toEqual([
    "expired",
    "survey overdue",
    "due",
    "due later",
    "valid",
    "no expiry",
  ]);
});
