import { screen } from "@testing-library/react-native";

import { fillFields, pressButton, renderApp } from "../support/screenActions";
import { createTestWorkspace } from "../support/testWorkspace";

it("opens Plans instead of creating a second vessel on a fresh install", async () => {
  const workspace = await createTestWorkspace();
  await renderApp(workspace);
  await pressButton("Add your vessel");
  await fillFields({ "Vessel name": "Vessel A" });
  await pressButton("Save vessel");

  await pressButton(/Change vessel/);
  await pressButton("Add vessel");

  expect(screen.getByRole("heading", { name: "Plans" })).toBeOnTheScreen();
  expect(screen.getByText(/Your plan covers 1 vessel\./)).toBeOnTheScreen();
  expect(await workspace.services.vessels.listVessels()).toMatchObject([{ name: "Vessel A" }]);
});
