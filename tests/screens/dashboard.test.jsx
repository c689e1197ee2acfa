import { screen } from "@testing-library/react-native";

import { renderLogbook } from "../support/logbookActions";
import { createTestLogEntry } from "../support/logbookRecords";
import { fillFields, openTab, pressButton, renderApp } from "../support/screenActions";
import { createTestCertificate } from "../support/testRecords";
import { createTestTank, createTestVessel } from "../support/testWorkspace";

it("shows the set-up steps instead of counts for a new vessel", async () => {
  await renderApp(await createTestVessel());

  expect(screen.getByText("Set up this vessel")).toBeOnTheScreen();
  expect(screen.queryByText("Open tasks")).not.toBeOnTheScreen();
});

it("opens the handover of a vessel that has only a certificate", async () => {
  const workspace = await createTestVessel();
  await createTestCertificate(workspace);
  await renderApp(workspace);

  await pressButton("Handover");

  expect(screen.getByRole("button", { name: "Preview handover" })).toBeOnTheScreen();
});

it.each([
  ["2027-03-10", "1 expired"],
  ["2027-04-10", "1 expiring"],
])(
  "flags a personal certificate valid to %s in a new vessel's set-up steps",
  async (expires, warning) => {
    const workspace = await createTestVessel();
    await createTestCertificate({ services: workspace.services }, { expires });

    await renderApp(workspace);

    expect(screen.getByRole("button", { name: warning })).toHaveTextContent(/Track certificates/);
    expect(screen.queryByText("Open tasks")).not.toBeOnTheScreen();
  },
);

it("shows Not sounded for a content without a measurement", async () => {
  const workspace = await createTestVessel();
  await createTestTank(workspace);

  await renderApp(workspace);

  expect(screen.getByText("Not sounded")).toBeOnTheScreen();
});

it("shows today's three latest entries", async () => {
  const workspace = await createTestVessel();
  for (const text of ["Job 1", "Job 2", "Job 3", "Job 4"]) {
    await createTestLogEntry(workspace, { text });
  }

  await renderApp(workspace);

  const texts = screen.getAllByText(/^Job \d/).map((element) => element.props.children);
  expect(texts).toEqual(["Job 4", "Job 3", "Job 2"]);
});

it("opens the logbook on today after another day was viewed", async () => {
  const workspace = await createTestVessel();
  await createTestLogEntry(workspace);
  await renderLogbook(workspace);
  await pressButton("Previous week");
  await openTab("Vessel");

  await pressButton("All 1");

  expect(screen.getByRole("radio", { name: "Thursday 11 March, has entries" })).toBeChecked();
});

it("adds the day's first entry from the empty log", async () => {
  const workspace = await createTestVessel();
  await createTestLogEntry(workspace, { date: "2027-03-10" });
  await renderApp(workspace);

  await pressButton("Add today's first entry");
  await fillFields({ Entry: "Tested alarms" });
  await pressButton("Save entry");

  expect(screen.getByRole("button", { name: "All 1" })).toBeOnTheScreen();
});
