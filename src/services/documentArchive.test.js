import { beforeEach, describe, expect, it } from "vitest";

import { writeTestFile } from "@/tests/support/testFiles";
import { createPickedFile } from "@/tests/support/testPickers";
import { createTestDocument, listArchivedFiles } from "@/tests/support/testRecords";
import { createTestVessel, failStatements } from "@/tests/support/testWorkspace";

const LIMIT_BYTES = 52_428_800;

let workspace;
let files;

beforeEach(async () => {
  workspace = await createTestVessel();
  files = workspace.adapters.files;
});

async function expectNothingStored() {
  expect(await workspace.database.selectRows("SELECT * FROM documents")).toEqual([]);
  expect(await listArchivedFiles(workspace)).toEqual([]);
}

describe("a picked file", () => {
  it("is accepted at exactly 50 MB", async () => {
    const document = await createTestDocument(workspace, { content: new Uint8Array(LIMIT_BYTES) });

    expect(document.sizeBytes).toBe(LIMIT_BYTES);
  });

  it("is refused with its size at one byte more", async () => {
    const saving = createTestDocument(workspace, { content: new Uint8Array(LIMIT_BYTES + 1) });

    await expect(saving).rejects.toMatchObject({
      userMessage: "manual.pdf is 50.1\u00A0MB. The limit is 50\u00A0MB.",
    });
  });

  it("is refused when it exceeds the free space", async () => {
    files.freeBytes = 7;

    await expect(createTestDocument(workspace)).rejects.toMatchObject({ code: "storageFull" });
  });

  it("is deleted from the cache when it is refused", async () => {
    const pickedFile = createPickedFile(files, { name: "empty.pdf", content: "" });

    await expect(workspace.services.documents.inspectPickedFile(pickedFile)).rejects.toMatchObject({
      code: "fileUnreadable",
    });
    expect(await files.getFileSize(pickedFile.uri)).toBeNull();
  });

  it("is deleted from the cache when it is archived", async () => {
    await createTestDocument(workspace);

    expect(await files.listFileNames(files.getCacheUri("picked"))).toEqual([]);
  });

  it("contributes only its extension to the archived path", async () => {
    const { fileUri } = await createTestDocument(workspace, { name: "../../SQLite/bedplate.db" });

    expect(fileUri).toMatch(/^archive\/[\da-f-]{36}\.db$/);
  });

  it("is not deleted as an orphan while it is being archived", async () => {
    let cleanup;
    files.onOperation = (methodName) => {
      if (methodName === "copyFile") cleanup = workspace.services.documents.deleteOrphanFiles();
    };

    await createTestDocument(workspace);
    await cleanup;

    expect(await listArchivedFiles(workspace)).toHaveLength(1);
  });
});

describe("a failed save", () => {
  it("leaves no row and no file when the disk fills during the copy", async () => {
    files.onOperation = (methodName, _sourceUri, destinationUri) => {
      if (methodName !== "copyFile") return;
      writeTestFile(destinationUri, "%P");
      throw new Error("No space left on device");
    };

    await expect(createTestDocument(workspace)).rejects.toThrow("No space left");
    await expectNothingStored();
  });

  it("leaves no row and no file when the copy is truncated without an error", async () => {
    files.copyFile = async (_sourceUri, destinationUri) => writeTestFile(destinationUri, "");

    await expect(createTestDocument(workspace)).rejects.toMatchObject({ code: "copyIncomplete" });
    await expectNothingStored();
  });

  it("leaves no row and no file when the commit fails", async () => {
    failStatements(workspace, /COMMIT/);

    await expect(createTestDocument(workspace)).rejects.toThrow("disk is full");
    await expectNothingStored();
  });

  it("can be repeated with the same picked file", async () => {
    const pickedFile = createPickedFile(files, { name: "scan.pdf", content: "%PDF" });
    failStatements(workspace, /INSERT INTO documents/);
    await expect(createTestDocument(workspace, { pickedFile })).rejects.toThrow("disk is full");
    workspace.adapters.sqlite.onStatement = null;

    expect(await createTestDocument(workspace, { pickedFile })).toMatchObject({ sizeBytes: 4 });
  });
});
