import { screen } from "@testing-library/react-native";

import {
  fillFields,
  openTab,
  pressButton,
  renderApp,
  selectOption,
} from "../support/screenActions";
import { writeTestFile } from "../support/testFiles";
import { createTestFileViewer } from "../support/testFileViewer";
import { createTestDocument, listArchivedFiles } from "../support/testRecords";
import { createTestVessel } from "../support/testWorkspace";

async function openDocuments(workspace) {
  await renderApp(workspace);
  await openTab("Records");
}

async function pickFile({ adapters }, buttonName, content) {
  adapters.pickers.setNextSelection([{ name: "Boiler manual.pdf", content }]);
  await pressButton(buttonName);
  await pressButton("Choose a file");
}

it("archives a picked file under its own name", async () => {
  const workspace = await createTestVessel();
  await openDocuments(workspace);

  await pickFile(workspace, "Add a document", "%PDF");
  await selectOption("Category", "Manual");
  await pressButton("Save document");

  expect(screen.getByRole("button", { name: "Boiler manual" })).toHaveTextContent(/Manual · PDF/);
});

it("says that a document added on the Me tab is personal", async () => {
  const workspace = await createTestVessel();
  await renderApp(workspace);
  await openTab("Me");
  await pressButton("Personal documents");

  await pickFile(workspace, "Add a document", "%PDF");

  expect(screen.getByText("Personal document")).toBeOnTheScreen();
});

it("refuses a file over 50 MB with its size", async () => {
  const workspace = await createTestVessel();
  await openDocuments(workspace);

  await pickFile(workspace, "Add document", new Uint8Array(51 * 1024 * 1024));

  expect(screen.getByText("Boiler manual.pdf is 51 MB. The limit is 50 MB.")).toBeOnTheScreen();
});

it("lists only the documents that match a search", async () => {
  const workspace = await createTestVessel();
  await createTestDocument(workspace);
  await createTestDocument(workspace, { title: "Crew list" });
  await openDocuments(workspace);

  await fillFields({ "Search documents": "crew" });

  expect(screen.getByText("Crew list")).toBeOnTheScreen();
  expect(screen.queryByText("Purifier manual")).toBeNull();
});

it("re-attaches a missing file", async () => {
  const workspace = await createTestVessel();
  const { files, sharing } = workspace.adapters;
  const { fileUri } = await createTestDocument(workspace);
  await files.deleteFile(files.getDocumentUri(fileUri));
  await openDocuments(workspace);

  await pressButton(/File unavailable/);
  await pickFile(workspace, "Re-attach file", "%PDF-2.0");
  await pressButton("Share");

  expect(Buffer.from(sharing.sharedFiles[0].bytes).toString()).toBe("%PDF-2.0");
});

it("opens a PDF in another app when the viewer cannot show it", async () => {
  const fileViewer = createTestFileViewer("android");
  const workspace = await createTestVessel({ fileViewer });
  await createTestDocument(workspace);
  await openDocuments(workspace);

  await pressButton("Purifier manual");
  await pressButton("Open");

  expect(fileViewer.openedFiles).toMatchObject([{ mime: "application/pdf" }]);
});

it("deletes an orphan file at launch", async () => {
  const workspace = await createTestVessel();
  writeTestFile(workspace.adapters.files.getDocumentUri("archive/interrupted.pdf"), "%PDF");

  await renderApp(workspace);

  expect(await listArchivedFiles(workspace)).toEqual([]);
});
