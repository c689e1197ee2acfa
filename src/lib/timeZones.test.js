import { expect, it } from "vitest";

import { getInstant, getWallTime } from "./timeZones";

it.each([
  ["Pacific/Pago_Pago", { day: "2027-03-11", time: "00:00" }],
  ["Asia/Kolkata", { day: "2027-03-11", time: "16:30" }],
  ["Pacific/Tongatapu", { day: "2027-03-12", time: "00:00" }],
  ["GMT+0800", { day: "2027-03-11", time: "19:00" }],
  ["GMT-03:30", { day: "2027-03-11", time: "07:30" }],
])("gives the wall time in %s", (timeZone, expected) => {
  expect(getWallTime("2027-03-11T11:00:00Z", timeZone)).toEqual(expected);
});

it("finds the instant of 09:00 on the day that daylight saving starts", () => {
  const instant = getInstant({ day: "2027-03-14", time: "09:00" }, "America/Los_Angeles");

  expect(instant.toISOString()).toBe("2027-03-14T16:00:00.000Z");
});
