import { screen } from "@testing-library/react-native";

import { openTab, pressButton, pressOption, renderApp } from "../support/screenActions";
import { createTestVessel, failStatements } from "../support/testWorkspace";
import { pressCheckbox, renderJobLibrary, searchLibrary } from "../support/workListActions";

const CRANKCASE_JOB = "Carry out main engine crankcase inspection";

it("builds a new list from library jobs", async () => {
  await renderApp(await createTestVessel());
  await openTab("Work");

  await pressButton("New work list");
  await pressButton("Create and add tasks");
  await pressCheckbox(CRANKCASE_JOB);
  await pressCheckbox("Take main engine crankshaft deflections");
  await pressButton("Add 2 tasks");

  expect(screen.getByRole("heading", { name: "Jobs for Thu 11 Mar" })).toBeOnTheScreen();
  expect(screen.getByText("Pending · 2")).toBeOnTheScreen();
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

  await pressButton("Add from library");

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

it("asks before a typed task is discarded", async () => {
  await renderJobLibrary();
  await searchLibrary("Paint the purifier room deck");

  await pressButton("Back");

  expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
});

it("refuses a typed task of more than 200 characters", async () => {
  await renderJobLibrary();
  await searchLibrary("x".repeat(201));

  await pressButton("Add as your own task");

  expect(screen.getByText("Use at most 200 characters. This has 201.")).toBeOnTheScreen();
});

it("keeps the selection when adding fails", async () => {
  failStatements(await renderJobLibrary(), /INSERT INTO tasks/);
  await pressCheckbox(CRANKCASE_JOB);

  await pressButton("Add 1 task");

  expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
  expect(screen.getByRole("checkbox", { name: CRANKCASE_JOB })).toBeChecked();
});
