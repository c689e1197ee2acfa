import { screen } from "@testing-library/react-native";

import {
  fillFields,
  openTab,
  pressButton,
  pressOption,
  renderApp,
  selectDay,
  selectOption,
} from "../support/screenActions";
import { createTestVessel } from "../support/testWorkspace";

let workspace;

beforeEach(async () => {
  workspace = await createTestVessel();
  await renderApp(workspace);
  await openTab("Me");
});

it("shows the saved profile", async () => {
  await pressButton("Add your name");
  await fillFields({ "Full name": "Test User", Rank: "Third Engineer" });
  await pressButton("Save profile");

  expect(screen.getByRole("button", { name: "Test User" })).toHaveTextContent(/Third Engineer/);
});

it("applies the dark appearance", async () => {
  await pressButton("Appearance");
  await pressOption("Dark");

  expect(screen.getByText("Appearance")).toHaveStyle({ color: "#F3F4F6" });
});

it("starts a new certificate with the default lead time", async () => {
  await pressButton("Reminders");
  await selectOption("Default lead time", "90 days before expiry");
  await pressButton("Back");

  await pressButton("Personal certificates");
  await pressButton("Add certificate");
  await selectDay(workspace, "Expires", "2030-01-01");

  expect(screen.getByLabelText("Show as due")).toHaveDisplayValue("90");
});

it("opens the terms of use from About", async () => {
  await pressButton("About Bedplate");
  await pressButton("Terms of use");

  expect(screen.getByRole("heading", { name: "Payment and renewal" })).toBeOnTheScreen();
});
