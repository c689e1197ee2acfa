import { screen } from "@testing-library/react-native";

import { pressButton, pressOption } from "../support/screenActions";
import { PARTLY_DONE_TASKS } from "../support/testWorkLists";
import { renderWorkList } from "../support/workListActions";

it("keeps the log entries of a deleted list", async () => {
  await renderWorkList(PARTLY_DONE_TASKS);
  await pressButton("Save done to logbook");

  await pressButton("List actions");
  await pressButton("Delete list");
  await pressButton("Delete");

  expect(screen.getByRole("button", { name: "Create a work list" })).toBeOnTheScreen();
  await pressOption("Logbook");
  expect(screen.getByText("Clean strainer")).toBeOnTheScreen();
  expect(screen.getByText("Test steering")).toBeOnTheScreen();
});
