import { screen } from "@testing-library/react-native";

import {
  flushUpdates,
  longPressButton,
  openTab,
  pressButton,
  pressControl,
  renderApp,
} from "@/tests/support/screenActions";
import { createSmallPhone } from "@/tests/support/smallPhone";
import { createTestDocument } from "@/tests/support/testRecords";
import { setEntitlement } from "@/tests/support/testWorkspace";

let phone;

beforeEach(async () => {
  phone = await createSmallPhone("MV Own");
});

async function openFromMeTab(rowTitle) {
  await renderApp(phone);
  await openTab("Me");
  await pressButton(rowTitle);
}

function readSharedText() {
  return Buffer.from(phone.adapters.sharing.sharedFiles[0].bytes).toString("latin1");
}

it("records a backup once the user confirms that the file was saved", async () => {
  await openFromMeTab("Back up");

  await pressButton("Make backup");
  await pressButton("Yes, it is saved");

  expect(screen.getByText("Last backup today 10:00")).toBeOnTheScreen();
});

it("records no backup when the user leaves without confirming", async () => {
  await openFromMeTab("Back up");

  await pressButton("Make backup");
  await pressButton("Back");

  expect(screen.getByText("No backup yet")).toBeOnTheScreen();
});

it.each(["Cancel", "Back"])("shares nothing after %s during a backup", async (buttonName) => {
  await openFromMeTab("Back up");
  let resumeReading;
  const pause = new Promise((resolve) => (resumeReading = resolve));
  phone.adapters.files.onOperation = () => pause;

  await pressButton("Make backup");
  await pressButton(buttonName);
  resumeReading();
  await flushUpdates();

  expect(screen.getByText("Cancelled. Nothing was changed.")).toBeOnTheScreen();
  expect(phone.adapters.sharing.sharedFiles).toEqual([]);
});

it.each([
  ["2027-04-09", 0],
  ["2027-04-10", 1],
])("on %s shows %i reminders for a backup of 11 March", async (day, reminderCount) => {
  await phone.services.backups.confirmBackupSaved(await phone.services.backups.createBackup());
  phone.adapters.clock.setNow(`${day}T10:00:00Z`);

  await renderApp(phone);

  expect(screen.queryAllByRole("button", { name: /No backup for/ })).toHaveLength(reminderCount);
});

it("exports a read-only vessel", async () => {
  await setEntitlement(phone, { vesselLimit: 3 });
  await phone.services.vessels.createVessel({ name: "MV Lapsed" });
  await setEntitlement(phone, { vesselLimit: 1 });
  await renderApp(phone);

  await pressButton(/Change vessel/);
  await pressButton("Manage vessels");
  await longPressButton("MV Lapsed");
  await pressButton("Export vessel file");
  await pressButton("Share vessel file");

  expect(readSharedText().includes("MV Lapsed")).toBe(true);
});

describe("a vessel file", () => {
  beforeEach(async () => {
    await createTestDocument(phone, { category: "personnel", content: "Crew appraisal" });
    await openFromMeTab("Export vessel file");
  });

  it("leaves personnel documents out by default", async () => {
    await pressButton("Share vessel file");

    expect(readSharedText().includes("Crew appraisal")).toBe(false);
  });

  it("includes personnel documents when they are ticked", async () => {
    await pressControl("checkbox", "Personnel");
    await pressButton("Share vessel file");

    expect(readSharedText().includes("Crew appraisal")).toBe(true);
  });
});
