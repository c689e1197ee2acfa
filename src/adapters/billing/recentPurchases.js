/** How long the account's purchase list is allowed to lag a finished purchase. */
const RETENTION_MS = 600_000;

/** Tracks what the store has announced in this process but can be missing from the account's list. */
export function createRecentPurchases(getNowMs) {
  const entriesById = new Map();
  const pendingProductIds = new Set();

  function addPurchase(purchase) {
    if (purchase.purchaseState !== "purchased") return;
    const finishedAtMs = entriesById.get(purchase.id)?.finishedAtMs ?? null;
    entriesById.set(purchase.id, { purchase, finishedAtMs });
    pendingProductIds.delete(purchase.productId);
  }

  function markFinished({ id }) {
    const entry = entriesById.get(id);
    if (entry) entry.finishedAtMs ??= getNowMs();
  }

  function listPurchases(predicate) {
    return [...entriesById.values()].filter(predicate).map((entry) => entry.purchase);
  }

  function isRetained({ finishedAtMs }) {
    return finishedAtMs === null || getNowMs() - finishedAtMs < RETENTION_MS;
  }

  return {
    addPurchase,
    markFinished,
    listRetained: () => listPurchases(isRetained),
    listUnfinished: () => listPurchases((entry) => entry.finishedAtMs === null),
    /** iOS never lists a pending payment, so its product id is kept until the purchase arrives. */
    pendingProductIds,
  };
}
