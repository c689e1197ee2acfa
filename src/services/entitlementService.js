import { mergeEntitlement } from "@/src/lib/entitlementPolicy";
import { UserFacingError } from "@/src/lib/errors";
import { formatCount } from "@/src/lib/text";
import { countReadOnlyVessels } from "@/src/lib/vesselLimit";

import { selectVesselUsage } from "./vesselTransaction";

/** The fields whose change must reach the screens that are already open. */
const ACCESS_FIELDS = ["vesselLimit", "orbUnlocked", "missingSince"];

export function createEntitlementService({ database, clock, billing }) {
  function getEntitlement() {
    return selectEntitlement(database);
  }

  /** Returns the cached entitlement with `vesselCount`. */
  async function getPlanUsage() {
    return { ...(await getEntitlement()), ...(await selectVesselUsage(database)) };
  }

  async function getProducts() {
    const response = await billing.getProducts();
    return { products: response.products, ...(await applyResponse(response)) };
  }

  /** `outcome` is "purchased", "scheduled" (a downgrade at renewal), "pending" or "cancelled". */
  async function purchaseProduct(productId) {
    const response = await billing.purchase(productId);
    return { outcome: response.outcome, ...(await applyResponse(response)) };
  }

  /** Returns `outcome` ("restored" or "cancelled") and the store account's `entitlement`. */
  async function restorePurchases() {
    const response = await billing.restore();
    await applyResponse(response, { isRestore: true });
    return { outcome: response.outcome, entitlement: response.entitlement };
  }

  /** Checks the store without any prompt. */
  async function refreshEntitlement() {
    return applyResponse(await billing.getEntitlement());
  }

  async function applyResponse(response, { isRestore = false } = {}) {
    const now = clock.getNow().toISOString();
    const hasChanged = await database.runTransaction(async (transaction) => {
      const cached = await selectEntitlement(transaction);
      const merged = mergeEntitlement(cached, { ...response, isRestore, now });
      await transaction.updateRow("entitlement", 1, merged);
      return ACCESS_FIELDS.some((field) => merged[field] !== cached[field]);
    });
    // After the commit, so that the store delivers a purchase again when the write fails. Not
    // awaited, so that a slow acknowledgement does not delay what the user paid for.
    billing.finishPurchases(response.unfinishedPurchases);
    return { hasChanged };
  }

  /** Gives the plan's slots to `vesselIds`. Any slot left over goes to the oldest other vessel. */
  function setWritableVessels(vesselIds) {
    return database.runTransaction(async (transaction) => {
      const { vesselLimit } = await selectVesselUsage(transaction);
      if (countReadOnlyVessels({ vesselCount: vesselIds.length, vesselLimit }) > 0) {
        throw new UserFacingError(
          `${vesselIds.length} vesselIds exceed vesselLimit ${vesselLimit}`,
          {
            code: "vesselLimitReached",
            userMessage: `Your plan covers ${formatCount(vesselLimit, "vessel")}.`,
          },
        );
      }
      await transaction.runStatement(
        "UPDATE vessels SET isPreferredWritable = id IN (SELECT value FROM json_each(?))",
        [JSON.stringify(vesselIds)],
      );
    });
  }

  return {
    getEntitlement,
    getPlanUsage,
    getProducts,
    purchaseProduct,
    restorePurchases,
    refreshEntitlement,
    setWritableVessels,
  };
}

async function selectEntitlement(reader) {
  const row = await reader.selectRow(
    "SELECT vesselLimit, orbUnlocked, purchaseRef, checkedAt, missingSince FROM entitlement",
  );
  return { ...row, orbUnlocked: row.orbUnlocked === 1 };
}
