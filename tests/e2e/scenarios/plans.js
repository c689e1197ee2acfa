import { openApp, openTab, pressButton, pressOption } from "../pageActions";
import { pressAddVessel, saveVessel } from "../vesselActions";

const FREE_PLAN = "plan=free&orb=locked";

async function reopenPlans(page, storeMode) {
  await openApp(page, `${FREE_PLAN}&store=${storeMode}`);
  await pressAddVessel(page);
}

export const SCENARIOS = [
  {
    name: "plans purchase",
    query: `data=empty&${FREE_PLAN}`,
    async visitScreens(page, captureScreen) {
      await pressButton(page, "Add your vessel");
      await saveVessel(page, "MV Northern Reach");
      await pressAddVessel(page);
      await page.getByText("Renews until you cancel.").waitFor();
      await captureScreen("plans-limit");
      await pressButton(page, "Terms of use");
      await captureScreen("plans-terms");
      await pressButton(page, "Back");
      await pressButton(page, "Privacy policy");
      await captureScreen("plans-privacy");
      await pressButton(page, "Back");
      await captureScreen("plans-orb");
      await pressButton(page, "Subscribe for 3 vessels");
      await captureScreen("plans-success", page.getByText("Your plan now has room"));
    },
  },
  {
    name: "plans store states",
    query: `data=empty&${FREE_PLAN}&store=slow`,
    async visitScreens(page, captureScreen) {
      await pressButton(page, "Add your vessel");
      await saveVessel(page, "MV Northern Reach");
      await pressAddVessel(page);
      await captureScreen("plans-loading");
      await reopenPlans(page, "offline");
      await page.getByText("Needs connection.").waitFor();
      await captureScreen("plans-offline");
      await reopenPlans(page, "refuses");
      await pressButton(page, "Subscribe for 3 vessels");
      await page.getByText("The store declined.").waitFor();
      await captureScreen("plans-refused");
      await reopenPlans(page, "pending");
      await pressOption(page, "Unlimited vessels");
      await pressButton(page, "Subscribe for unlimited vessels");
      await page.getByText("Payment pending.").waitFor();
      await captureScreen("plans-pending");
    },
  },
  {
    name: "plans lapse",
    query: "data=empty&store=lapsed",
    async visitScreens(page, captureScreen) {
      await pressButton(page, "Add your vessel");
      await saveVessel(page, "MV Northern Reach");
      await pressAddVessel(page);
      await saveVessel(page, "MV Southern Endeavour of the Greater Western Approaches No.12");
      await openTab(page, "Me");
      await captureScreen("plans-menu", page.getByText("Restore purchases"));
      await pressButton(page, "Plans");
      await captureScreen("plans-grace-period");
      await pressButton(page, "Restore purchases");
      await captureScreen("plans-lapsed", page.getByText("1 vessel is read-only."));
      await pressButton(page, /Choose vessels/);
      await captureScreen("plans-writable-vessels");
    },
  },
];
