import { createFakeBilling } from "../../fakeBilling";
import { getStoreSettings } from "../../options";

export function createPlanStandIns({ options }) {
  return { billing: createFakeBilling(getStoreSettings(options)) };
}
