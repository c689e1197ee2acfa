import { screen } from "@testing-library/react-native";

import { fillFields, pressButton, renderApp } from "../support/screenActions";
import {
  createTestTank,
  createTestVessel,
  createTestWorkspace,
  failStatements,
} from "../support/testWorkspace";

it("leads from the welcome screen to a new vessel's set-up steps", async () => {
  await renderApp(await createTestWorkspace());

  await pressButton("Add your vessel");
  await fillFields({ "Vessel name": "MV First" });
  await pressButton("Save vessel");

  expect(screen.getByText("Set up this vessel")).toBeOnTheScreen();
});

it("says that a newer database needs an update", async () => {
  const workspace = await createTestWorkspace();
  await workspace.database.runExclusive(({ runScript }) => runScript("PRAGMA user_version = 99"));

  await renderApp(workspace);

  expect(screen.getByText(/saved by a newer Bedplate/)).toBeOnTheScreen();
});

it("opens the records on a retry after the database failed to open", async () => {
  const workspace = await createTestVessel();
  failStatements(workspace, /PRAGMA/);
  await renderApp(workspace);
  workspace.adapters.sqlite.onStatement = null;

  await pressButton("Try again");

  expect(screen.getByText("MV Test")).toBeOnTheScreen();
});

it("keeps its database connection when it mounts again in the same process", async () => {
  const workspace = await createTestVessel();
  const openConnection = jest.spyOn(workspace.adapters.sqlite, "openConnection");
  await renderApp(workspace);

  screen.unmount();
  await renderApp(workspace);

  expect(openConnection).toHaveBeenCalledTimes(1);
});

it("shows a failed read as an error instead of an empty screen", async () => {
  const workspace = await createTestVessel();
  failStatements(workspace, /FROM tanksWithBalance/);

  await renderApp(workspace);

  expect(screen.getByText("Could not load this")).toBeOnTheScreen();
});

it("catches a rendering error in the error boundary", async () => {
  const workspace = await createTestVessel();
  await createTestTank(workspace, { openingQuantityM3: 5 });
  await workspace.database.runExclusive(({ runScript }) =>
    runScript("UPDATE tankEvents SET occurredAt = 'invalid'"),
  );
  // React logs the error that the boundary catches.
  jest.spyOn(console, "error").mockImplementation(() => {});

  await renderApp(workspace);

  expect(screen.getByText("This screen could not be shown")).toBeOnTheScreen();
});
