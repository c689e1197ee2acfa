import { createFakeBilling } from "@/dev/fakeBilling";

export function createPlanStandIns() {
  // Offline until a test calls `billing.setMode("grants")`, so the cached entitlement stays as set.
  return { billing: createFakeBilling({ mode: "offline" }) };
}
