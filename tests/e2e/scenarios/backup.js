import { chooseFile, downloadFile } from "../fileActions";
import { openApp, openTab, pressButton } from "../pageActions";

/** Holds every read of the browser's files, and returns the function that releases them. */
async function pauseFileReads(page) {
  const releaseHandle = await page.evaluateHandle(() => {
    const { promise, resolve } = Promise.withResolvers();
    const matchEntry = caches.match.bind(caches);
    caches.match = (...parameters) => promise.then(() => matchEntry(...parameters));
    return resolve;
  });
  return () => releaseHandle.evaluate((releaseReads) => releaseReads());
}

export const SCENARIOS = [
  {
    name: "backup and restore",
    async visitScreens(page, captureScreen) {
      await openTab(page, "Me");
      await captureScreen("backup-menu", page.getByText("Import a vessel file"));
      await pressButton(page, "Back up");
      await captureScreen("backup-options");
      const resumeFileReads = await pauseFileReads(page);
      await pressButton(page, "Make backup");
      await captureScreen("backup-progress");
      const file = await downloadFile(page, resumeFileReads);
      await page.getByText("Did you save the file?").waitFor();
      await captureScreen("backup-question");
      await pressButton(page, "Yes, it is saved");

      await pressButton(page, "Restore a backup");
      await chooseFile(page, { ...file, buffer: file.buffer.subarray(0, 9000) });
      await page.getByText("This file is incomplete").waitFor();
      await captureScreen("backup-refused");
      await chooseFile(page, file);
      await page.getByText("Restore this backup").waitFor();
      await captureScreen("backup-review");
      await pressButton(page, "Restore this backup");
      await captureScreen("backup-confirmation");
      await pressButton(page, "Replace");
      await page.getByText("Backup restored.").waitFor();

      await openTab(page, "Me");
      await pressButton(page, "Restore a backup");
      await chooseFile(page, file);
      await page.getByText("will be deleted for good").waitFor();
      await captureScreen("backup-second-restore");
      await pressButton(page, /^Back$/);
      await pressButton(page, "Undo last restore");
      await captureScreen("backup-undo");
      await pressButton(page, "Delete copy");
      await pressButton(page, "Delete");
      await page.getByText("Copy deleted.").waitFor();
    },
  },
  {
    name: "vessel file",
    query: "plan=free",
    async visitScreens(page, captureScreen) {
      await openTab(page, "Me");
      await pressButton(page, "Export vessel file");
      await captureScreen("vessel-file-options");
      const file = await downloadFile(page, () => pressButton(page, "Share vessel file"));
      await captureScreen("vessel-file-question");
      await pressButton(page, "Yes, done");
      await pressButton(page, "Import a vessel file");
      await chooseFile(page, file);
      await page.getByText("is already on this phone").waitFor();
      await captureScreen("vessel-file-at-limit");

      await openApp(page, "data=empty");
      await pressButton(page, "Restore or import");
      await captureScreen("vessel-file-choice");
      await chooseFile(page, file);
      await pressButton(page, "Add this vessel");
      await page.getByText("MV Northern Reach added.").waitFor();

      await page.clock.setSystemTime(Date.now() + 31 * 86_400_000);
      await openApp(page);
      await page.getByText("Back up now").waitFor();
      await captureScreen("backup-reminder");
    },
  },
];
