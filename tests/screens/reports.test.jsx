import { screen } from "@testing-library/react-native";

import { createTestMachine } from "../support/logbookRecords";
import { insertCertificateRow, insertEntryRow } from "../support/reportRecords";
import { extractBodyText } from "../support/reportText";
import {
  fillFields,
  flushUpdates,
  openTab,
  pressButton,
  pressControl,
  pressOption,
  renderApp,
  selectDay,
} from "../support/screenActions";
import { createBlankPdf } from "../support/testPrint";
import { createTestVessel, failStatements, makeVesselReadOnly } from "../support/testWorkspace";

let workspace;

beforeEach(async () => {
  workspace = await createTestVessel();
  // The dashboard of a vessel without records shows the setup steps instead of its shortcuts.
  await createTestMachine(workspace);
});

async function openHandover() {
  await renderApp(workspace);
  await pressButton("Handover");
}

async function shareHandover() {
  await openHandover();
  await pressButton("Preview handover");
  await pressButton("Share PDF");
}

async function findPreviewText() {
  return extractBodyText((await screen.findByLabelText(/^Preview: /)).props.html);
}

describe("handover options", () => {
  it("takes the outgoing engineer from the profile", async () => {
    await workspace.services.profile.updateProfile({ name: "Test Name", rank: "Chief Engineer" });
    await openHandover();

    await pressButton("Preview handover");

    expect(await findPreviewText()).toContain("Handed over by Test Name · Chief Engineer");
  });

  it("leaves out a section that is not checked", async () => {
    await openHandover();

    await pressControl("checkbox", "Technical notes");
    await pressButton("Preview handover");

    expect(await findPreviewText()).toContain("Not included in this report: technical notes.");
  });

  it("counts the records outside a shorter period", async () => {
    await insertEntryRow(workspace, { kind: "maintenance", date: "2027-02-09", text: "Cleaned" });
    await openHandover();

    await pressOption("30 days");

    expect(screen.getByText("1 more outside the period")).toBeOnTheScreen();
  });

  it("shows an error when the first day is after the last day", async () => {
    await openHandover();

    await selectDay(workspace, "First day", "2027-03-12");

    expect(screen.getByText("The last day cannot be before the first day.")).toBeOnTheScreen();
  });

  it("closes without a discard prompt after a preview", async () => {
    await openHandover();
    await fillFields({ "Port or position": "Rotterdam" });
    await pressButton("Preview handover");

    await pressButton("Back");
    await pressButton("Back");

    expect(screen.queryByRole("button", { name: "Preview handover", hidden: true })).toBeNull();
  });
});

describe("report preview", () => {
  it("shares the PDF of a read-only vessel", async () => {
    await makeVesselReadOnly(workspace);

    await shareHandover();

    expect(workspace.adapters.sharing.sharedFiles).toHaveLength(1);
  });

  it("shows progress while printing", async () => {
    workspace.adapters.print.renderPdf = () => new Promise(() => {});

    await shareHandover();

    expect(screen.getByText("Laying out the pages…")).toBeOnTheScreen();
  });

  it("opens no share sheet after the screen is closed", async () => {
    let resolvePdf;
    workspace.adapters.print.renderPdf = () => new Promise((resolve) => (resolvePdf = resolve));
    await shareHandover();

    await pressButton("Back");
    resolvePdf(await createBlankPdf(1));
    await flushUpdates();

    expect(workspace.adapters.sharing.sharedFiles).toEqual([]);
  });

  it("says when the storage is full", async () => {
    workspace.adapters.print.renderPdf = () => Promise.reject(new Error("No space left on device"));

    await shareHandover();

    expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
  });

  it("loads the report on retry after a failed read", async () => {
    await openHandover();
    failStatements(workspace, /JOIN notes/);
    await pressButton("Preview handover");
    workspace.adapters.sqlite.onStatement = null;

    await pressButton("Try again");

    expect(await findPreviewText()).toContain("MV Test");
  });
});

describe("certificate PDF", () => {
  async function openCertificatePdf() {
    await renderApp(workspace);
    await openTab("Me");
    await pressButton("Certificate PDF");
  }

  it("shares the personal certificates under the engineer's name", async () => {
    await workspace.services.profile.updateProfile({ name: "Test Name" });
    await insertCertificateRow(workspace, { vesselId: null, title: "Medical" });
    await openCertificatePdf();

    await pressButton("Share PDF");

    expect(workspace.adapters.print.printedDocuments[0]).toContain("Medical");
    expect(workspace.adapters.sharing.sharedFiles[0].name).toBe(
      "Certificate summary 2027-03-11 Test Name.pdf",
    );
  });

  it("shows a name that is entered from its prompt", async () => {
    await openCertificatePdf();

    await pressButton(/Fill in your profile/);
    await fillFields({ "Full name": "Test Name" });
    await pressButton("Save profile");

    expect(await findPreviewText()).toContain("Test Name");
  });
});
