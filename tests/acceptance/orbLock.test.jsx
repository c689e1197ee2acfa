import { screen } from "@testing-library/react-native";

import { openOrb } from "../support/orbActions";
import { buildEvaporation, createOrbVessel, saveEntry } from "../support/orbWorkspace";
import { setEntitlement } from "../support/testWorkspace";

it("shows the upsell and creates no entry while the module is not purchased", async () => {
  const workspace = await createOrbVessel({ sludge: 2 });
  await setEntitlement(workspace, { vesselLimit: -1, orbUnlocked: false });

  await openOrb(workspace);

  expect(screen.getByText("Example entry")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Unlock ORB module" })).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "New ORB entry" })).toBeNull();
  await expect(
    saveEntry(workspace, buildEvaporation(workspace.tanks.sludge, 1)),
  ).rejects.toMatchObject({ code: "orbLocked" });
});
