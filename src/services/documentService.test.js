import { beforeEach, describe, expect, it } from "vitest";

import { writeTestFile } from "@/tests/support/testFiles";
import { createTestFileViewer } from "@/tests/support/testFileViewer";
import { createPickedFile } from "@/tests/support/testPickers";
import { createTestDocument, listArchivedFiles } from "@/tests/support/testRecords";
import { createTestVessel, makeVesselReadOnly } from "@/tests/support/testWorkspace";

let workspace;
let documents;
let files;

beforeEach(async () => {
  workspace = await createTestVessel({ fileViewer: createTestFileViewer("android") });
  documents = workspace.services.documents;
  files = workspace.adapters.files;
});

async function listTitles(filter = {}) {
  const page = await documents.listDocuments(workspace.vesselId, filter, { limit: 40, offset: 0 });
  return page.map((document) => document.title);
}

async function readContent(documentId) {
  const { uri } = await documents.getDocument(documentId);
  return new TextDecoder().decode(await files.readBytes(uri));
}

describe("listDocuments", () => {
  it("filters by category", async () => {
    await createTestDocument(workspace);
    await createTestDocument(workspace, { title: "Crew list", category: "personnel" });

    expect(await listTitles({ category: "personnel" })).toEqual(["Crew list"]);
  });

  it("finds a renamed document by its new title, ignoring case and accents", async () => {
    const { id } = await createTestDocument(workspace);
    await createTestDocument(workspace);

    await documents.updateDocument(id, { title: "Wärtsilä 6L20", category: "manual" });

    expect(await listTitles({ query: "6l20 WARTSILA" })).toEqual(["Wärtsilä 6L20"]);
  });

  it("omits personal documents from a vessel's list", async () => {
    await createTestDocument({ ...workspace, vesselId: null });

    expect(await listTitles()).toEqual([]);
  });
});

describe("a document's file", () => {
  it("is readable after the document directory changes", async () => {
    const { id } = await createTestDocument(workspace);

    files.moveContainer();

    expect(await readContent(id)).toBe("%PDF-1.7");
  });

  it("is reported as unavailable when it is missing", async () => {
    const { id, fileUri } = await createTestDocument(workspace);

    await files.deleteFile(files.getDocumentUri(fileUri));

    expect((await documents.getDocument(id)).isAvailable).toBe(false);
  });

  it("is replaced under a new name by re-attaching", async () => {
    const { id } = await createTestDocument(workspace);

    await documents.reattachFile(
      id,
      createPickedFile(files, { name: "Page.JPG", content: "jpeg" }),
    );

    expect(await documents.getDocument(id)).toMatchObject({ mime: "image/jpeg", sizeBytes: 4 });
    expect(await listArchivedFiles(workspace)).toEqual([
      expect.stringMatching(/^[\da-f-]{36}\.jpg$/),
    ]);
  });

  it("is shared under the document's title", async () => {
    const { id } = await createTestDocument(workspace, { title: "M/E manual: part 2" });

    await documents.shareDocument(id);

    expect(workspace.adapters.sharing.sharedFiles).toMatchObject([
      { name: "M E manual part 2.pdf", mimeType: "application/pdf" },
    ]);
  });

  it("suggests sharing when no app opens it", async () => {
    const { id } = await createTestDocument(workspace);
    workspace.adapters.fileViewer.hasViewerApp = false;

    await expect(documents.openInOtherApp(id)).rejects.toMatchObject({
      userMessage: "No app on this phone opens this file. Use Share to send it elsewhere.",
    });
  });
});

describe("deletion", () => {
  function failFileDeletion() {
    files.onOperation = (methodName) => {
      if (methodName === "deleteFile") throw new Error("EIO");
    };
  }

  it("removes the file with its document", async () => {
    const { id } = await createTestDocument(workspace);

    await documents.deleteDocument(id);

    expect(await listArchivedFiles(workspace)).toEqual([]);
  });

  it("succeeds for a document whose file cannot be removed", async () => {
    const { id } = await createTestDocument(workspace);
    failFileDeletion();

    await documents.deleteDocument(id);

    expect(await listTitles()).toEqual([]);
  });

  it("succeeds for a vessel whose files cannot be removed", async () => {
    await createTestDocument(workspace);
    failFileDeletion();

    await workspace.services.vessels.deleteVessel(workspace.vesselId);

    expect(await workspace.services.vessels.listVessels()).toEqual([]);
  });

  it("removes a vessel's files and keeps personal files", async () => {
    await createTestDocument(workspace);
    const personal = await createTestDocument({ ...workspace, vesselId: null });

    await workspace.services.vessels.deleteVessel(workspace.vesselId);

    expect(await listArchivedFiles(workspace)).toEqual([personal.fileUri.replace("archive/", "")]);
  });

  it("removes a file that an interrupted save left", async () => {
    writeTestFile(files.getDocumentUri("archive/interrupted.pdf"), "%PDF");

    await documents.deleteOrphanFiles();

    expect(await listArchivedFiles(workspace)).toEqual([]);
  });

  it("is refused on a read-only vessel", async () => {
    const { id } = await createTestDocument(workspace);
    await makeVesselReadOnly(workspace);

    await expect(documents.deleteDocument(id)).rejects.toMatchObject({ code: "vesselReadOnly" });
    expect(await readContent(id)).toBe("%PDF-1.7");
  });
});
