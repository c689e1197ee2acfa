import { pressButton } from "./pageActions";

/** Copies `text` to the browser's clipboard and presses "Paste table". */
export async function pasteTable(page, text) {
  await page.context().grantPermissions(["clipboard-read", "clipboard-write"]);
  await page.evaluate((clipboardText) => navigator.clipboard.writeText(clipboardText), text);
  await pressButton(page, "Paste table");
}
