import { act, screen } from "@testing-library/react-native";

import {
  fillFields,
  longPressButton,
  pressButton,
  pressOption,
  renderApp,
  restartApp,
} from "../support/screenActions";
import { createTestVessel, failStatements, setEntitlement } from "../support/testWorkspace";

async function openDeleteConfirmation() {
  await pressButton(/Change vessel/);
  await pressButton("Manage vessels");
  await longPressButton("MV Test");
  await pressButton("Delete vessel");
}

it("keeps the selected vessel active after a restart", async () => {
  const workspace = await createTestVessel();
  await setEntitlement(workspace, { vesselLimit: 3 });
  await workspace.services.vessels.createVessel({ name: "MV Second" });
  await workspace.services.vessels.createVessel({ name: "MV Third" });
  await renderApp(workspace);

  await pressButton(/Change vessel/);
  await pressOption("MV Second");
  await restartApp(workspace);

  expect(screen.getByText("MV Second")).toBeOnTheScreen();
});

it("shows a wrong IMO check digit under its field", async () => {
  await renderApp(await createTestVessel());

  await pressButton("Edit vessel");
  await fillFields({ "IMO number": "9074728" });
  await pressButton("Save vessel");

  expect(screen.getByText(/check digit does not match/)).toBeOnTheScreen();
});

it("keeps the typed text and says why when a save fails", async () => {
  const workspace = await createTestVessel();
  await renderApp(workspace);
  await pressButton("Edit vessel");
  await fillFields({ Flag: "Malta" });
  failStatements(workspace, /UPDATE vessels/);

  await pressButton("Save vessel");

  expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Flag")).toHaveDisplayValue("Malta");
});

it("asks before leaving a changed form", async () => {
  await renderApp(await createTestVessel());
  await pressButton("Edit vessel");
  await fillFields({ Flag: "Malta" });

  await pressButton("Back");

  expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
});

it("keeps Delete disabled until the vessel's name is typed", async () => {
  await renderApp(await createTestVessel());
  await openDeleteConfirmation();

  await fillFields({ "Type MV Test to confirm": "MV" });

  expect(screen.getByRole("button", { name: "Delete" })).toBeDisabled();
});

it("deletes a vessel after the typed confirmation", async () => {
  await renderApp(await createTestVessel());
  await openDeleteConfirmation();

  await fillFields({ "Type MV Test to confirm": "mv test" });
  await pressButton("Delete");

  expect(screen.getByText("Start with your vessel")).toBeOnTheScreen();
});

it("closes the top sheet with the back button", async () => {
  const workspace = await createTestVessel();
  await renderApp(workspace);
  await pressButton(/Change vessel/);

  await act(async () => workspace.adapters.system.emitBackButton());

  expect(screen.queryByText("Active vessel")).toBeNull();
});
