import { screen, within } from "@testing-library/react-native";

import {
  openTab,
  pressButton,
  pressOption,
  renderApp,
  selectDay,
  selectOption,
} from "../support/screenActions";
import { createTestVessel } from "../support/testWorkspace";

// The test clock is at 10:00 on 11 March, so the 30-day reminder time has passed.
it("shows Due and schedules a notification for a certificate that expires in 20 days", async () => {
  const workspace = await createTestVessel();
  const { notifications } = workspace.adapters;
  notifications.permission = "undetermined";
  await renderApp(workspace);

  await openTab("Records");
  await pressOption("Certificates");
  await pressButton("Add certificate");
  await pressButton("Personal certificate");
  await selectOption("Category", "High-voltage training");
  await selectDay(workspace, "Issued", "2022-04-01");
  await selectDay(workspace, "Expires", "2027-03-31");
  expect(screen.getByRole("checkbox", { name: "Remind me" })).toBeChecked();
  expect(screen.getByLabelText("Show as due")).toHaveDisplayValue("30");
  await pressButton("Save certificate");

  const row = within(screen.getByRole("button", { name: "High-voltage training" }));
  expect(row.getByText("Due")).toBeOnTheScreen();
  expect(row.getByText("Expires in 20 days")).toBeOnTheScreen();
  expect(notifications.listPending()).toMatchObject([
    { title: "High-voltage training", deliverAt: "2027-03-12T09:00:00.000Z" },
  ]);
});
