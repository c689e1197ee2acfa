import { screen } from "@testing-library/react-native";

import { createTestMachine, createTestNote } from "../support/logbookRecords";
import { fillFields, openTab, pressButton, pressOption, renderApp } from "../support/screenActions";
import { createTestVessel } from "../support/testWorkspace";

describe("machinery", () => {
  beforeEach(async () => {
    const workspace = await createTestVessel();
    await createTestMachine(workspace, { runningHours: 24_052 });
    await renderApp(workspace);
    await pressButton("Machinery");
  });

  it("adds a machine to the filtered category", async () => {
    await pressOption("Pumps");
    await pressButton("Add a machine");
    await fillFields({ Name: "Fire Pump" });
    await pressButton("Save machine");

    expect(screen.getByText("Fire Pump")).toBeOnTheScreen();
    expect(screen.queryByText("No.2 Generator")).not.toBeOnTheScreen();
  });

  it("adds a log entry to the machine's history", async () => {
    await pressButton("No.2 Generator");
    await pressButton("Add log entry");
    await fillFields({ Entry: "Renewed injectors" });
    await pressButton("Save entry");

    expect(screen.getByText("Log history")).toBeOnTheScreen();
    expect(screen.getByText("Renewed injectors")).toBeOnTheScreen();
  });

  it("saves lower running hours after confirmation", async () => {
    await pressButton("No.2 Generator");
    await pressButton("Update hours");
    await fillFields({ "Counter reading": "2410,5" });
    await pressButton("Save hours");
    await pressButton("Save anyway");

    expect(screen.getByText("2410.5 h")).toBeOnTheScreen();
  });
});

describe("notes", () => {
  beforeEach(async () => {
    const workspace = await createTestVessel();
    await createTestNote(workspace);
    await renderApp(workspace);
    await openTab("Work");
    await pressOption("Notes");
  });

  it("finds a new note by its body", async () => {
    await pressButton("New note");
    await fillFields({ Title: "Purifier spares", Note: "Seal kits are in box 22" });
    await pressButton("Save note");
    await fillFields({ "Search notes": "SEAL" });

    expect(screen.getByText("Purifier spares")).toBeOnTheScreen();
    expect(screen.queryByText("Boiler water")).not.toBeOnTheScreen();
  });

  it("returns to the list when the open note is deleted", async () => {
    await pressButton("Boiler water");
    await pressButton("Note actions");
    await pressButton("Delete note");
    await pressButton("Delete");

    expect(screen.getByRole("button", { name: "Write a note" })).toBeOnTheScreen();
  });
});
