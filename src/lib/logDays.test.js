import { expect, it } from "vitest";

import { formatDayAge, listWeekDays } from "./logDays";

it.each(["2026-12-28", "2027-01-01", "2027-01-03"])("lists Monday to Sunday for %s", (day) => {
  expect(listWeekDays(day)).toEqual([
    "2026-12-28",
    "2026-12-29",
    "2026-12-30",
    "2026-12-31",
    "2027-01-01",
    "2027-01-02",
    "2027-01-03",
  ]);
});

it.each([
  ["2027-03-11", "today"],
  ["2027-03-10", "yesterday"],
  ["2027-02-27", "12 days ago"],
  ["2026-03-11", "365 days ago"],
  ["2027-03-12", "in 1 day"],
])("formats the age of %s as %s", (day, expected) => {
  expect(formatDayAge(day, "2027-03-11")).toBe(expected);
});
