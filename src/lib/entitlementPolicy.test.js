import { expect, it } from "vitest";

import { mergeEntitlement } from "./entitlementPolicy";

const NOW = "2027-03-11T10:00:00.000Z";
const CACHED = {
  vesselLimit: 10,
  orbUnlocked: true,
  purchaseRef: "old",
  checkedAt: "2027-03-01T10:00:00.000Z",
  missingSince: null,
};

function buildResponse(vesselLimit, overrides) {
  const entitlement = {
    vesselLimit,
    orbUnlocked: false,
    purchaseRef: vesselLimit === 1 ? null : "new",
  };
  return { entitlement, isConclusive: true, skipsGracePeriod: false, now: NOW, ...overrides };
}

it.each([15, -1])(
  "raises vesselLimit to %i at once, even from an inconclusive response",
  (vesselLimit) => {
    const merged = mergeEntitlement(CACHED, buildResponse(vesselLimit, { isConclusive: false }));

    expect(merged).toMatchObject({ vesselLimit, purchaseRef: "new" });
  },
);

it("treats every tier as lower than unlimited", () => {
  expect(mergeEntitlement({ ...CACHED, vesselLimit: -1 }, buildResponse(15)).vesselLimit).toBe(-1);
});

it("starts the grace period at the first conclusive absence", () => {
  expect(mergeEntitlement(CACHED, buildResponse(1))).toEqual({
    ...CACHED,
    checkedAt: NOW,
    missingSince: NOW,
  });
});

it.each([
  ["2027-03-08T10:00:00.001Z", 10],
  ["2027-03-08T10:00:00.000Z", 3],
])("with missingSince %s and a lower tier gives vesselLimit %i", (missingSince, expectedLimit) => {
  expect(mergeEntitlement({ ...CACHED, missingSince }, buildResponse(3)).vesselLimit).toBe(
    expectedLimit,
  );
});

it("changes nothing on an inconclusive absence after the grace period", () => {
  const cached = { ...CACHED, missingSince: "2027-01-01T00:00:00.000Z" };

  expect(mergeEntitlement(cached, buildResponse(1, { isConclusive: false }))).toEqual(cached);
});

it("ends the grace period when the subscription is listed again", () => {
  const cached = { ...CACHED, missingSince: "2027-03-10T00:00:00.000Z" };

  expect(mergeEntitlement(cached, buildResponse(10)).missingSince).toBeNull();
});

it("lowers vesselLimit at once on a conclusive restore", () => {
  expect(mergeEntitlement(CACHED, buildResponse(1, { skipsGracePeriod: true })).vesselLimit).toBe(
    1,
  );
});

it("changes nothing on an inconclusive restore", () => {
  expect(
    mergeEntitlement(CACHED, buildResponse(1, { skipsGracePeriod: true, isConclusive: false })),
  ).toEqual(CACHED);
});

it("keeps the ORB module unlocked when a restore omits it", () => {
  expect(mergeEntitlement(CACHED, buildResponse(1, { skipsGracePeriod: true })).orbUnlocked).toBe(
    true,
  );
});
