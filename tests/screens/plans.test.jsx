import { act, screen } from "@testing-library/react-native";

import { createStoreWorkspace } from "../support/billing/planWorkspace";
import {
  fillFields,
  flushUpdates,
  pressButton,
  pressOption,
  renderApp,
} from "../support/screenActions";

async function openPlansAtLimit(mode) {
  const workspace = await createStoreWorkspace(mode);
  await renderApp(workspace);
  await pressButton(/Change vessel/);
  await pressButton("Add vessel");
  return workspace;
}

it("continues from a purchase to the vessel that the limit blocked", async () => {
  const { services } = await openPlansAtLimit("grants");

  await pressOption("10 vessels");
  expect(screen.getByText("$7.99 per month. Renews until you cancel.")).toBeOnTheScreen();
  await pressButton("Subscribe for 10 vessels");
  await pressButton("Add vessel");
  await fillFields({ "Vessel name": "MV Second" });
  await pressButton("Save vessel");

  expect(await services.entitlement.getPlanUsage()).toMatchObject({
    vesselLimit: 10,
    vesselCount: 2,
  });
});

it("enables the purchase only once a slow store has sent its prices", async () => {
  await openPlansAtLimit("slow");
  expect(screen.getByRole("button", { name: "Subscribe for 3 vessels" })).toBeDisabled();

  await act(() => jest.advanceTimersByTimeAsync(8000));
  await flushUpdates();

  expect(screen.getByRole("button", { name: "Subscribe for 3 vessels" })).toBeEnabled();
});

it("shows Needs connection offline, and the prices after a retry online", async () => {
  const { adapters } = await openPlansAtLimit("offline");
  expect(screen.getByText("Needs connection.")).toBeOnTheScreen();

  adapters.billing.setMode("grants");
  await pressButton("Try again");

  expect(screen.getByText("$2.99")).toBeOnTheScreen();
});

it("loads the prices when the app returns to the foreground online", async () => {
  const { adapters } = await openPlansAtLimit("offline");

  adapters.billing.setMode("grants");
  await act(async () => adapters.system.emitForeground());
  await flushUpdates();

  expect(screen.getByText("$2.99")).toBeOnTheScreen();
});

it("removes a purchase's error when its payment completes later", async () => {
  const { adapters } = await openPlansAtLimit("pending");
  await pressButton("Subscribe for 3 vessels");
  adapters.billing.setMode("offline");
  await pressButton("Check payment");
  expect(screen.getByText("Needs connection.")).toBeOnTheScreen();

  adapters.billing.setMode("grants");
  await act(async () => adapters.billing.approvePendingPurchases());
  await flushUpdates();

  expect(screen.queryByText("Needs connection.")).not.toBeOnTheScreen();
});

it("shows the store's refusal", async () => {
  await openPlansAtLimit("refuses");

  await pressButton("Subscribe for 3 vessels");

  expect(screen.getByText("The store declined.")).toBeOnTheScreen();
});

it("shows no message after a cancellation", async () => {
  await openPlansAtLimit("cancels");
  const textCount = screen.getAllByText(/./).length;

  await pressButton("Subscribe for 3 vessels");

  expect(screen.getAllByText(/./)).toHaveLength(textCount);
});

it("shows a payment as pending until the store approves it", async () => {
  const { adapters } = await openPlansAtLimit("pending");
  await pressButton("Unlock ORB module");
  expect(screen.getByText("Payment pending.")).toBeOnTheScreen();

  await act(async () => adapters.billing.approvePendingPurchases());
  await flushUpdates();

  expect(screen.getByText("Unlocked")).toBeOnTheScreen();
});

it.each([
  ["Terms of use", "Payment and renewal"],
  ["Privacy policy", "Nothing is collected"],
])("opens %s offline", async (title, sectionTitle) => {
  await openPlansAtLimit("offline");

  await pressButton(title);

  expect(screen.getByRole("heading", { name: sectionTitle })).toBeOnTheScreen();
});
