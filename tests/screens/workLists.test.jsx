import { act, screen } from "@testing-library/react-native";

import { createTestMachine } from "../support/logbookRecords";
import { fillFields, longPressButton, pressButton, pressOption } from "../support/screenActions";
import { createTestWorkList, PARTLY_DONE_TASKS } from "../support/testWorkLists";
import { createTestVessel, makeVesselReadOnly } from "../support/testWorkspace";
import { openWorkList, pressCheckbox, renderWorkList } from "../support/workListActions";

it("marks a task Done in one tap", async () => {
  await renderWorkList(PARTLY_DONE_TASKS);

  await pressCheckbox("Drain air bottles");

  expect(screen.getByText("3 of 3 done")).toBeOnTheScreen();
});

it.each([
  { delayMs: 150, expectedProgress: "1 of 2 done" },
  { delayMs: 400, expectedProgress: "2 of 2 done" },
])(
  "shows $expectedProgress when the next row is tapped $delayMs ms after a tick",
  async ({ delayMs, expectedProgress }) => {
    await renderWorkList({ "Clean strainer": "Pending", "Test steering": "Pending" });
    await pressCheckbox("Clean strainer");

    await act(() => jest.advanceTimersByTimeAsync(delayMs));
    await pressCheckbox("Test steering");

    expect(screen.getByText(expectedProgress)).toBeOnTheScreen();
  },
);

it("opens a logged task's entry, which names the chosen machine", async () => {
  const workspace = await createTestVessel();
  await createTestMachine(workspace, { name: "No.2 Generator" });
  await createTestWorkList(workspace, { "Adjust tappets": "Done" });
  await openWorkList(workspace);
  await pressButton("More actions for Adjust tappets");
  await pressButton("Choose machinery");
  await pressOption("No.2 Generator");
  await pressButton("Save done to logbook");
  await pressButton("Logged · 1");

  await pressButton("More actions for Adjust tappets");
  await pressButton("Show in logbook");

  expect(screen.getByText("No.2 Generator · From Arrival checks")).toBeOnTheScreen();
});

it("searches a task's machine options by unit number", async () => {
  const workspace = await createTestVessel();
  for (let unitNumber = 1; unitNumber <= 10; unitNumber += 1) {
    await createTestMachine(workspace, { name: `No.${unitNumber} Fan` });
  }
  await createTestWorkList(workspace, { "Grease bearings": "Pending" });
  await openWorkList(workspace);
  await pressButton("More actions for Grease bearings");
  await pressButton("Choose machinery");

  await fillFields({ "Search machinery": "no 1" });

  expect(screen.getByRole("radio", { name: /Fan/ })).toHaveTextContent("No.1 Fan");
});

it("shows a status change in the list's counts on the Work tab", async () => {
  await renderWorkList(PARTLY_DONE_TASKS);

  await pressButton("More actions for Test steering");
  await pressOption("In Progress");
  await pressButton("Back");

  expect(screen.getByText("1 pending · 1 in progress · 1 done")).toBeOnTheScreen();
});

it("confirms a status that is chosen in the action sheet", async () => {
  await renderWorkList(PARTLY_DONE_TASKS);

  await pressButton("More actions for Test steering");
  await pressOption("In Progress");

  expect(screen.getByText("In Progress: Test steering")).toBeOnTheScreen();
});

it("edits a Pending task", async () => {
  await renderWorkList(PARTLY_DONE_TASKS);

  await pressButton("More actions for Drain air bottles");
  await pressButton("Edit task");
  await fillFields({ Task: "Drain No.2 air bottle" });
  await pressButton("Save task");

  expect(screen.getByRole("checkbox", { name: "Drain No.2 air bottle" })).toBeOnTheScreen();
});

it("deletes a task after confirmation", async () => {
  await renderWorkList({ "Clean strainer": "Pending" });

  await pressButton("More actions for Clean strainer");
  await pressButton("Delete task");
  await pressButton("Delete");

  expect(screen.getByText("No tasks yet")).toBeOnTheScreen();
});

it("shows logged tasks when their group is expanded", async () => {
  await renderWorkList(PARTLY_DONE_TASKS);
  await pressButton("Save done to logbook");

  await pressButton("Logged · 2");

  expect(screen.getAllByText("Own task · logged today")).toHaveLength(2);
});

it("renames a list from a long-press", async () => {
  await renderWorkList({});
  await pressButton("Back");

  await longPressButton("Arrival checks");
  await pressButton("Rename list");
  await fillFields({ "List name": "Departure checks" });
  await pressButton("Save name");

  expect(screen.getByRole("button", { name: "Departure checks" })).toBeOnTheScreen();
});

it("opens the copy of a duplicated list", async () => {
  await renderWorkList(PARTLY_DONE_TASKS);

  await pressButton("List actions");
  await pressButton("Duplicate list");
  await pressButton("Create copy");

  expect(screen.getByRole("heading", { name: "Arrival checks (copy)" })).toBeOnTheScreen();
  expect(screen.getByText("Pending · 3")).toBeOnTheScreen();
});

it("explains why a task of a read-only vessel cannot be ticked", async () => {
  const workspace = await createTestVessel();
  await createTestWorkList(workspace, PARTLY_DONE_TASKS);
  await makeVesselReadOnly(workspace);
  await openWorkList(workspace);

  await pressCheckbox("Drain air bottles");

  expect(screen.getByText("This vessel is read-only")).toBeOnTheScreen();
});
