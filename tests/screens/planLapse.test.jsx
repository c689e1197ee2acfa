import { act, screen } from "@testing-library/react-native";

import { createSubscribedFleet, listWritableNames } from "../support/billing/planWorkspace";
import {
  flushUpdates,
  openTab,
  pressButton,
  pressControl,
  pressOption,
  renderApp,
} from "../support/screenActions";
import { setEntitlement } from "../support/testWorkspace";

async function openMeTab(workspace) {
  await renderApp(workspace);
  await openTab("Me");
}

it("starts on the cached plan when the store never answers", async () => {
  const workspace = await createSubscribedFleet("grants");
  workspace.adapters.billing.getEntitlement = () => new Promise(() => {});

  await renderApp(workspace);
  await pressButton(/Change vessel/);
  await pressButton("Add vessel");

  expect(screen.getByRole("heading", { name: "New vessel" })).toBeOnTheScreen();
});

it("makes a vessel read-only on the first foreground after the grace period", async () => {
  const workspace = await createSubscribedFleet("lapsed");
  await renderApp(workspace);
  expect(screen.queryByText("Read-only.")).not.toBeOnTheScreen();

  workspace.adapters.clock.setNow("2027-03-14T10:00:00Z");
  await act(async () => workspace.adapters.system.emitForeground());
  await flushUpdates();

  expect(screen.getByText("Read-only.")).toBeOnTheScreen();
});

it("offers the same tier again during the grace period", async () => {
  await openMeTab(await createSubscribedFleet("lapsed"));
  await pressButton("Plans");
  expect(screen.getByText("The store no longer lists this plan.")).toBeOnTheScreen();

  await pressButton("Subscribe for 5 vessels");

  expect(screen.queryByText("The store no longer lists this plan.")).not.toBeOnTheScreen();
});

it("moves the free slot to the vessel that the user chooses, offline", async () => {
  const workspace = await createSubscribedFleet("offline");
  await setEntitlement(workspace, { vesselLimit: 1 });
  await renderApp(workspace);

  await pressButton("See plans");
  await pressButton("Choose vessels");
  await pressControl("checkbox", "MV Third");
  await pressButton("Save choice");

  expect(await listWritableNames(workspace)).toEqual(["MV Third"]);
});

it("schedules a downgrade for the next renewal", async () => {
  await openMeTab(await createSubscribedFleet("grants"));
  await pressButton("Plans");

  await pressOption("3 vessels");
  await pressButton("Change to 3 vessels");

  expect(screen.getByText("Your plan changes to 3 vessels at the next renewal.")).toBeOnTheScreen();
});

it("restores a subscription from the Me tab", async () => {
  const workspace = await createSubscribedFleet("offline");
  await setEntitlement(workspace, { vesselLimit: 1 });
  await openMeTab(workspace);
  workspace.adapters.billing.setMode("grants");

  await pressButton("Restore purchases");

  expect(screen.getByRole("button", { name: "Plans" })).toHaveTextContent(/5 vessels/);
});

it("shows Needs connection for a restore offline", async () => {
  await openMeTab(await createSubscribedFleet("offline"));

  await pressButton("Restore purchases");

  expect(screen.getByText("Needs connection.")).toBeOnTheScreen();
});
