import { screen } from "@testing-library/react-native";

import { openOrb, saveOrbDraft, startOrbEntry } from "../support/orbActions";
import { buildEvaporation, createOrbVessel, saveEntry } from "../support/orbWorkspace";
import { pressButton, pressOption, selectDay } from "../support/screenActions";
import {
  createTestVessel,
  createTestWorkspace,
  makeVesselReadOnly,
  setEntitlement,
} from "../support/testWorkspace";

/** An evaporation of 2 m³ from 5 m³ on 3 March, then an incineration of 1 m³ on 4 March. */
async function createDrafts() {
  const workspace = await createOrbVessel({ sludge: 5 });
  const { sludge } = workspace.tanks;
  const firstEntry = await saveEntry(workspace, buildEvaporation(sludge, 2));
  await saveEntry(workspace, {
    ...buildEvaporation(sludge, 1, "04 12:00"),
    operation: "sludgeIncineration",
    durationMinutes: 600,
  });
  return { ...workspace, firstEntryId: firstEntry.id };
}

it("asks for a vessel when there is none", async () => {
  const workspace = await createTestWorkspace();
  await setEntitlement(workspace, { orbUnlocked: true });
  await workspace.services.settings.setSetting("hasSeenWelcome", true);

  await openOrb(workspace);

  expect(screen.getByText("Add a vessel to draft its Oil Record Book entries.")).toBeOnTheScreen();
});

it("guides a vessel that has no IOPP tanks", async () => {
  const workspace = await createTestVessel();
  await setEntitlement(workspace, { orbUnlocked: true });
  await openOrb(workspace);
  expect(screen.getByRole("button", { name: "Add a sludge tank" })).toBeOnTheScreen();

  await startOrbEntry("Sludge incinerated");

  expect(
    screen.getByText("This entry needs a sludge tank listed under IOPP 3.1."),
  ).toBeOnTheScreen();
});

it("transcribes the drafts in large text, oldest first", async () => {
  await openOrb(await createDrafts());
  await pressButton("2 drafts to transcribe");
  expect(screen.getByText("03-MAR-2027")).toBeOnTheScreen();

  await pressButton("Mark as transcribed");
  await pressButton("Next draft");

  expect(screen.getByText("04-MAR-2027")).toBeOnTheScreen();
});

it("explains the paper correction before a transcribed entry can be deleted", async () => {
  const workspace = await createDrafts();
  await workspace.services.orbEntries.markTranscribed(workspace.firstEntryId);
  await openOrb(workspace);
  await pressButton("Water evaporated");

  await pressButton("Return to Draft");
  expect(screen.getByText(/Draw one line through the wrong entry/)).toBeOnTheScreen();
  await pressButton("Return to Draft");
  await pressButton("Entry actions");
  await pressButton("Delete draft");
  await pressButton("Delete");

  expect(screen.getByText("4.000")).toBeOnTheScreen();
});

it("updates a draft whose earlier entry was deleted", async () => {
  const workspace = await createDrafts();
  await workspace.services.orbEntries.deleteEntry(workspace.firstEntryId);
  await openOrb(workspace);
  await pressButton("Draft, figures changed");

  await pressButton(/Update the draft/);
  await saveOrbDraft();

  expect(screen.getByText(/4\.000\sm³ retained/)).toBeOnTheScreen();
  expect(screen.queryByText("Earlier records have changed.")).toBeNull();
});

it("opens an entry from its tank's history", async () => {
  await openOrb(await createDrafts());
  await pressButton("Sludge Tank 21P");

  await pressButton("Sludge incinerated");

  expect(screen.getByText(/burned in incinerator for 10 hours/)).toBeOnTheScreen();
});

it("pre-fills local time once the settings select it", async () => {
  const workspace = await createDrafts();
  workspace.adapters.clock.setTimeZone("Asia/Singapore");
  await openOrb(workspace);
  await pressButton("ORB settings");
  await pressOption("Local time");
  await pressButton("Save settings");

  await startOrbEntry("Sludge transfer");

  expect(screen.getByLabelText("Completion time")).toHaveDisplayValue("18:00");
});

it("shares a PDF of a date range from a read-only vessel", async () => {
  const workspace = await createDrafts();
  await makeVesselReadOnly(workspace);
  await openOrb(workspace);
  await pressButton("Export ORB entries");

  await selectDay(workspace, "From", "2027-03-04");
  await pressButton("Share PDF");

  const [html] = workspace.adapters.print.printedDocuments;
  expect(html).toContain("burned in incinerator");
  expect(html).not.toContain("water evaporated");
});

it("says that restored entries exist while the module is locked", async () => {
  const workspace = await createDrafts();
  await setEntitlement(workspace, { orbUnlocked: false });

  await openOrb(workspace);

  expect(screen.getByText("This vessel's ORB entries are on this phone.")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Restore purchases" })).toBeOnTheScreen();
});
