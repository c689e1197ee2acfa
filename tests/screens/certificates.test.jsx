import { act, screen } from "@testing-library/react-native";

import {
  flushUpdates,
  longPressButton,
  openTab,
  pressButton,
  pressOption,
  renderApp,
  selectDay,
  selectOption,
} from "../support/screenActions";
import { createTestCertificate } from "../support/testRecords";
import { createTestVessel, makeVesselReadOnly, setEntitlement } from "../support/testWorkspace";

async function openCertificates(workspace) {
  await renderApp(workspace);
  await openTab("Records");
  await pressOption("Certificates");
}

async function openCertificateForm(workspace) {
  await openCertificates(workspace);
  await pressButton("IOPP certificate");
  await pressButton("Edit certificate");
}

it("shows the banner and the status chip when permission is refused", async () => {
  const workspace = await createTestVessel();
  Object.assign(workspace.adapters.notifications, {
    permission: "undetermined",
    promptAnswer: "denied",
  });
  await createTestCertificate(workspace);
  await openCertificates(workspace);

  await pressButton(/Allow notifications/);

  expect(screen.getByRole("button", { name: /Open settings/ })).toBeOnTheScreen();
  expect(screen.getByText("Valid")).toBeOnTheScreen();
});

it("opens another vessel's certificate from the notification that launched the app", async () => {
  const workspace = await createTestVessel();
  const { id } = await createTestCertificate(workspace);
  await setEntitlement(workspace, { vesselLimit: 3 });
  await workspace.services.vessels.createVessel({ name: "MV Second" });
  workspace.adapters.notifications.emitTap(id);

  await renderApp(workspace);

  expect(screen.getByRole("heading", { name: "IOPP certificate" })).toBeOnTheScreen();
  expect(screen.getByText("MV Test")).toBeOnTheScreen();
});

it("moves a reminder when the app returns to the foreground in another time zone", async () => {
  const workspace = await createTestVessel();
  const { clock, notifications, system } = workspace.adapters;
  await createTestCertificate(workspace);
  await renderApp(workspace);

  clock.setTimeZone("Asia/Kolkata");
  await act(async () => system.emitForeground());
  await flushUpdates();

  expect(notifications.listPending()).toMatchObject([{ deliverAt: "2027-05-31T03:30:00.000Z" }]);
});

it("shows an expiry before the date of issue under its field", async () => {
  const workspace = await createTestVessel();
  await createTestCertificate(workspace);
  await openCertificateForm(workspace);

  await selectDay(workspace, "Issued", "2027-07-01");

  expect(screen.getByText(/The expiry date is before the date of issue/)).toBeOnTheScreen();
});

it("resets the renewal status when the expiry moves later", async () => {
  const workspace = await createTestVessel();
  await createTestCertificate(workspace, { renewalStatus: "submitted" });
  await openCertificateForm(workspace);

  await selectDay(workspace, "Expires", "2032-06-30");
  await pressButton("Save certificate");

  expect(screen.getByRole("radio", { name: "Not started" })).toBeChecked();
});

it("attaches a scan in the form", async () => {
  const workspace = await createTestVessel();
  await createTestCertificate(workspace);
  await openCertificateForm(workspace);
  workspace.adapters.pickers.setNextSelection([{ name: "iopp.pdf", content: "%PDF" }]);

  await pressButton(/^Scan: /);
  await pressButton("Choose a file");
  await pressButton("Save certificate");

  expect(screen.getByText("Certificate · PDF, 1 KB")).toBeOnTheScreen();
});

it("keeps a typed title when the category changes", async () => {
  const workspace = await createTestVessel();
  await createTestCertificate(workspace);
  await openCertificateForm(workspace);

  await selectOption("Category", "Load line");

  expect(screen.getByLabelText("Title")).toHaveDisplayValue("IOPP certificate");
});

it("deletes a personal certificate by long-press while the vessel is read-only", async () => {
  const workspace = await createTestVessel();
  await createTestCertificate({ ...workspace, vesselId: null });
  await makeVesselReadOnly(workspace);
  await openCertificates(workspace);

  await longPressButton("IOPP certificate");
  await pressButton("Delete certificate");
  await pressButton("Delete");

  expect(screen.getByText("Know before it expires")).toBeOnTheScreen();
});
