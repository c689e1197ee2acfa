import { screen, within } from "@testing-library/react-native";

import { openOrb, saveOrbDraft, startOrbEntry } from "../support/orbActions";
import { createOrbVessel, getBalanceM3 } from "../support/orbWorkspace";
import { fillFields, pressButton } from "../support/screenActions";

it("warns about a 3 m³ disposal from 2 m³, and flags -1 after confirmation", async () => {
  const workspace = await createOrbVessel({ sludge: 2 });
  await openOrb(workspace);
  await startOrbEntry("Sludge disposal ashore");
  await fillFields({ Quantity: "3", "Received by": "barge No.3", Port: "Las Palmas" });

  await saveOrbDraft();
  expect(screen.getByText("The balance goes below 0.")).toBeOnTheScreen();
  expect(await getBalanceM3(workspace, workspace.tanks.sludge)).toBe(2);
  await pressButton("Save anyway");

  const tankRow = within(screen.getByRole("button", { name: "Sludge Tank 21P" }));
  expect(tankRow.getByText("-1.000")).toBeOnTheScreen();
  expect(tankRow.getByText("Below 0")).toBeOnTheScreen();
});
