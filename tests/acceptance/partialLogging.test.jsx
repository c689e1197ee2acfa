import { screen } from "@testing-library/react-native";

import { pressButton, pressOption } from "../support/screenActions";
import { PARTLY_DONE_TASKS, selectLogEntries } from "../support/testWorkLists";
import { renderWorkList } from "../support/workListActions";

let workspace;

beforeEach(async () => {
  workspace = await renderWorkList(PARTLY_DONE_TASKS);
  await pressButton("Save done to logbook");
});

it("shows the two Done tasks in today's log", async () => {
  await pressButton("Back");
  await pressOption("Logbook");

  expect(screen.getByText("Maintenance · 2")).toBeOnTheScreen();
  expect(screen.getByText("Clean strainer")).toBeOnTheScreen();
  expect(screen.getByText("Test steering")).toBeOnTheScreen();
});

it("leaves the Pending task on the list", () => {
  expect(screen.getByText("Pending · 1")).toBeOnTheScreen();
  expect(screen.getByRole("checkbox")).toHaveTextContent(/Drain air bottles/);
});

it("adds no entry on a second press", async () => {
  await pressButton("Save done to logbook");

  expect(screen.getByText(/^Nothing new to log/)).toBeOnTheScreen();
  expect(await selectLogEntries(workspace)).toHaveLength(2);
});
