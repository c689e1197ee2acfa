import { onlineManager } from "@tanstack/react-query";

import { addLogEntry, renderLogbook } from "../support/logbookActions";
import { openTab, pressButton } from "../support/screenActions";
import { createTestVessel } from "../support/testWorkspace";

afterEach(() => jest.restoreAllMocks());

it("adds a log entry and shares a handover PDF with it in airplane mode", async () => {
  const workspace = await createTestVessel();
  const { billing, print, sharing } = workspace.adapters;
  billing.setMode("offline");
  jest.spyOn(onlineManager, "isOnline").mockReturnValue(false);
  const fetchSpy = jest
    .spyOn(globalThis, "fetch")
    .mockRejectedValue(new TypeError("Network request failed"));
  await renderLogbook(workspace);

  await addLogEntry("Cleaned the sea chest strainer");
  await openTab("Vessel");
  await pressButton("Handover");
  await pressButton("Preview handover");
  await pressButton("Share PDF");

  expect(print.printedDocuments).toEqual([
    expect.stringContaining("Cleaned the sea chest strainer"),
  ]);
  expect(sharing.sharedFiles).toMatchObject([
    { name: "Handover report 2027-03-11 MV Test.pdf", mimeType: "application/pdf" },
  ]);
  expect(fetchSpy).not.toHaveBeenCalled();
});
