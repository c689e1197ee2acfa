export function createEntitlementService({ database }) {
  async function getEntitlement() {
    const row = await database.selectRow(
      "SELECT vesselLimit, orbUnlocked, purchaseRef, checkedAt FROM entitlement",
    );
    return { ...row, orbUnlocked: row.orbUnlocked === 1 };
  }

  return { getEntitlement };
}
