import { act, screen } from "@testing-library/react-native";

import { addLogEntry, renderLogbook } from "../support/logbookActions";
import { createTestLogEntry, createTestMachine } from "../support/logbookRecords";
import {
  fillFields,
  flushUpdates,
  longPressButton,
  pickDay,
  pressButton,
  pressOption,
  selectDay,
  selectOption,
} from "../support/screenActions";
import { createTestVessel, failStatements, makeVesselReadOnly } from "../support/testWorkspace";

let workspace;

beforeEach(async () => {
  workspace = await createTestVessel();
});

function getDayOption(name) {
  return screen.getByRole("radio", { name });
}

it("shows a saved entry on its date, under its kind", async () => {
  await createTestMachine(workspace);
  await renderLogbook(workspace);

  await pressButton("New log entry");
  await pressOption("Watch note");
  await fillFields({ Entry: "Unit 4 exhaust high" });
  await selectDay(workspace, "Date", "2027-03-02");
  await selectOption("Machinery", "No.2 Generator");
  await pressButton("Save entry");

  expect(getDayOption("Tuesday 2 March, has entries")).toBeChecked();
  expect(screen.getByText("Watch notes · 1")).toBeOnTheScreen();
  expect(screen.getByText("No.2 Generator")).toBeOnTheScreen();
});

it("edits an entry of a day chosen in the calendar", async () => {
  await createTestLogEntry(workspace, { date: "2026-11-05" });
  await renderLogbook(workspace);
  await pressButton(/Go to a date/);
  await pickDay(workspace, "2026-11-05");

  await longPressButton("Cleaned purifier bowl");
  await pressButton("Edit entry");
  await fillFields({ Entry: "Renewed bowl seals" });
  await pressButton("Save entry");

  expect(screen.getByText("Renewed bowl seals")).toBeOnTheScreen();
  expect(screen.getByText("Maintenance · 1")).toBeOnTheScreen();
});

it("deletes an entry after confirmation", async () => {
  await createTestLogEntry(workspace);
  await renderLogbook(workspace);

  await longPressButton("Cleaned purifier bowl");
  await pressButton("Delete entry");
  await pressButton("Delete");

  expect(screen.getByText("Nothing logged today")).toBeOnTheScreen();
});

it("keeps the typed text when a save fails", async () => {
  await renderLogbook(workspace);
  failStatements(workspace, /INSERT INTO logEntries/);

  await addLogEntry("Tested alarms");

  expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Entry")).toHaveDisplayValue("Tested alarms");
});

it("explains why a read-only vessel takes no entry", async () => {
  await makeVesselReadOnly(workspace);
  await renderLogbook(workspace);

  await pressButton("New log entry");

  expect(screen.getByText("This vessel is read-only")).toBeOnTheScreen();
});

it.each([1, 45])("shows when a job was last done, behind %i later hits", async (hitCount) => {
  await createTestLogEntry(workspace, { date: "2027-03-10" });
  for (let index = 0; index < hitCount; index += 1) {
    await createTestLogEntry(workspace, { kind: "watchNote", text: "Purifier bowl vibrates" });
  }
  await renderLogbook(workspace);

  await pressButton("Search the logbook");
  await fillFields({ "Job, machine or any word": "bowl purifier" });

  expect(screen.getByText("Last done")).toBeOnTheScreen();
  expect(screen.getByText("Yesterday")).toBeOnTheScreen();
});

it("resolves an earlier day's entry from the outstanding list", async () => {
  await createTestLogEntry(workspace, {
    kind: "outstanding",
    text: "Seal leaks",
    date: "2027-01-04",
  });
  await renderLogbook(workspace);

  await pressButton(/1 outstanding entry is open/);
  await pressButton("Seal leaks");
  await pressButton("Mark as resolved");

  expect(screen.getByText("Nothing outstanding")).toBeOnTheScreen();
});

it("dates a new entry on the new day when midnight passes while the app is open", async () => {
  const { clock } = workspace.adapters;
  clock.setTimeZone("Pacific/Tongatapu");
  clock.setNow("2027-03-11T23:59:58+13:00");
  await renderLogbook(workspace);
  await addLogEntry("Before midnight");

  clock.setNow("2027-03-12T00:00:00+13:00");
  await act(() => jest.advanceTimersByTimeAsync(2000));
  await addLogEntry("After midnight");

  expect(getDayOption("Friday 12 March, has entries")).toBeChecked();
  expect(screen.queryByText("Before midnight")).not.toBeOnTheScreen();
});

it("keeps an entry on its date when the phone changes time zone", async () => {
  const { clock, system } = workspace.adapters;
  clock.setTimeZone("Pacific/Pago_Pago");
  clock.setNow("2027-03-11T23:30:00-11:00");
  await renderLogbook(workspace);
  await addLogEntry("Crossing the date line");

  clock.setTimeZone("Pacific/Tongatapu");
  await act(async () => system.emitForeground());
  await flushUpdates();

  expect(getDayOption("Friday 12 March")).toBeChecked();
  expect(getDayOption("Thursday 11 March, has entries")).not.toBeChecked();
});

it("closes the form of a stored entry although the following refresh fails", async () => {
  await renderLogbook(workspace);
  failStatements(workspace, /FROM settings/);

  await addLogEntry("Tested alarms");

  expect(screen.queryByLabelText("Entry")).toBeNull();
});
