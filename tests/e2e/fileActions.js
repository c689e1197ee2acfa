import { readFile } from "node:fs/promises";

import { pressButton } from "./pageActions";

/** Returns `{ name, buffer }` of the file that `startDownload()` shares. */
export async function downloadFile(page, startDownload) {
  const downloadPromise = page.waitForEvent("download");
  await startDownload();
  const download = await downloadPromise;
  return { name: download.suggestedFilename(), buffer: await readFile(await download.path()) };
}

/** Presses "Choose file" or "Choose files", and picks `file`, which is `{ name, buffer }`. */
export async function chooseFile(page, file) {
  const chooserPromise = page.waitForEvent("filechooser");
  await pressButton(page, "Choose file");
  await (await chooserPromise).setFiles({ ...file, mimeType: "application/octet-stream" });
}
