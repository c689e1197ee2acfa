import { screen } from "@testing-library/react-native";

import { openTab, pressButton, pressOption, renderApp } from "../support/screenActions";
import { createTestVessel, failStatements } from "../support/testWorkspace";
import { pressCheckbox, renderJobLibrary, searchLibrary } from "../support/workListActions";

const CRANKCASE_JOB = "Carry out main engine crankcase inspection";

it("builds a new list of five library jobs in at most 10 taps from the Work tab", async () => {
  await renderApp(await createTestVessel());
  await openTab("Work");
  const taps = [
    () => pressButton("New work list"),
    () => pressButton("Create and add tasks"),
    () => pressCheckbox(CRANKCASE_JOB),
    () => pressCheckbox("Take main engine crankshaft deflections"),
    () => pressCheckbox("Pull main engine piston for overhaul"),
    () => pressCheckbox("Renew main engine piston rings"),
    () => pressCheckbox("Clean and inspect stuffing box rings"),
    () => pressButton("Add 5 tasks"),
  ];

  for (const performTap of taps) await performTap();

  expect(taps.length).toBeLessThanOrEqual(10);
  expect(screen.getByRole("heading", { name: "Jobs for Thu 11 Mar" })).toBeOnTheScreen();
  expect(screen.getByText("Pending · 5")).toBeOnTheScreen();
});

it("keeps the selection across searches and systems", async () => {
  await renderJobLibrary();

  await pressOption("By system");
  await pressOption("Steering gear");
  await pressCheckbox("Repack rudder stock gland");
  await searchLibrary("FWG demister");
  await pressCheckbox("Wash fresh water generator demister");
  await searchLibrary("DG overspeed");
  await pressCheckbox("Test diesel generator overspeed trip");
  await pressButton("Clear search");
  await pressOption("Selected 3");

  expect(screen.getAllByRole("checkbox", { checked: true })).toHaveLength(3);
});

it("adds the typed text as a custom task", async () => {
  await renderJobLibrary();

  await searchLibrary("Paint the purifier room deck");
  await pressButton("Add as your own task");
  await pressButton("Add 1 task");

  expect(screen.getByRole("checkbox", { name: "Paint the purifier room deck" })).toHaveTextContent(
    /Own task/,
  );
});

it("adds typed text that matches no job together with the selection", async () => {
  await renderJobLibrary();
  await pressCheckbox(CRANKCASE_JOB);
  await searchLibrary("Paint the purifier room deck");

  await pressButton("Add typed task and 1 selected");

  expect(screen.getByText("Pending · 2")).toBeOnTheScreen();
  expect(screen.getByRole("checkbox", { name: "Paint the purifier room deck" })).toBeOnTheScreen();
});

it("marks a job that is already on the list", async () => {
  await renderJobLibrary();
  await pressCheckbox(CRANKCASE_JOB);
  await pressButton("Add 1 task");

  await pressButton("Add");

  expect(screen.getByRole("checkbox", { name: "On list" })).toHaveTextContent(
    /crankcase inspection/,
  );
});

it("asks before a selection is discarded", async () => {
  await renderJobLibrary();
  await pressCheckbox(CRANKCASE_JOB);

  await pressButton("Back");

  expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
});

it("keeps the selection when adding fails", async () => {
  failStatements(await renderJobLibrary(), /INSERT INTO tasks/);
  await pressCheckbox(CRANKCASE_JOB);

  await pressButton("Add 1 task");

  expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
  expect(screen.getByRole("checkbox", { name: CRANKCASE_JOB })).toBeChecked();
});
