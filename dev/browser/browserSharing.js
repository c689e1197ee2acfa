import { readBlob } from "./browserFiles";

/** Sharing a file downloads it. */
export const browserSharing = {
  async shareFile(uri, { mimeType } = {}) {
    const link = document.createElement("a");
    link.href = URL.createObjectURL(new Blob([await readBlob(uri)], { type: mimeType }));
    link.download = decodeURIComponent(uri.split("/").at(-1));
    link.click();
  },
};
