import { mergeEntitlement } from "@/src/lib/entitlementPolicy";
import { UserFacingError } from "@/src/lib/errors";
import { findTier } from "@/src/lib/storeProducts";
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
    const { products, hasChanged } = await callStore(() => billing.getProducts());
    return { products, hasChanged };
  }

  /** `outcome` is "purchased", "scheduled" (a downgrade at renewal), "pending" or "cancelled". */
  async function purchaseProduct(productId) {
    const { outcome } = await callStore(async () => {
      const response = await billing.purchase(productId);
      const isNewSubscription = response.outcome === "purchased" && Boolean(findTier(productId));
      return { ...response, skipsGracePeriod: isNewSubscription };
    });
    return { outcome };
  }

  /** Returns `outcome` ("restored" or "cancelled") and the store account's `entitlement`. */
  async function restorePurchases() {
    const { outcome, entitlement } = await callStore(async () => ({
      ...(await billing.restore()),
      skipsGracePeriod: true,
    }));
    return { outcome, entitlement };
  }

  /** Checks the store without any prompt. */
  async function refreshEntitlement() {
    const { hasChanged } = await callStore(() => billing.getEntitlement());
    return { hasChanged };
  }

  /** Caches the entitlement of `requestResponse()`, and returns that response with `hasChanged`. */
  async function callStore(requestResponse) {
    const cachedAtRequest = await getEntitlement();
    const response = await requestResponse();
    const now = clock.getNow().toISOString();
    const hasChanged = await database.runTransaction(async (transaction) => {
      const cached = await selectEntitlement(transaction);
      // Calls overlap, because closing a store dialog is a foreground event. A response can then
      // predate what another call has cached, so it must not lower the entitlement.
      const isConclusive = response.isConclusive && !hasAccessChanged(cachedAtRequest, cached);
      const merged = mergeEntitlement(cached, { ...response, isConclusive, now });
      await transaction.updateRow("entitlement", 1, merged);
      return hasAccessChanged(cached, merged);
    });
    // After the commit, so that the store delivers a purchase again when the write fails. Not
    // awaited, so that a slow acknowledgement does not delay what the user paid for.
    billing.finishPurchases(response.unfinishedPurchases);
    return { ...response, hasChanged };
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

function hasAccessChanged(previous, next) {
  return ACCESS_FIELDS.some((field) => next[field] !== previous[field]);
}

async function selectEntitlement(reader) {
  const row = await reader.selectRow(
    "SELECT vesselLimit, orbUnlocked, purchaseRef, checkedAt, missingSince FROM entitlement",
  );
  return { ...row, orbUnlocked: row.orbUnlocked === 1 };
}
