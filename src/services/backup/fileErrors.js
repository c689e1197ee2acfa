import { formatFileSize } from "@/src/lib/documentFiles";
import { UserFacingError } from "@/src/lib/errors";

/** Room for journals and page overhead, and for the phone's other apps. */
const RESERVE_FRACTION = 0.05;
const RESERVE_BYTES = 10 * 1024 * 1024;

const USER_MESSAGES = {
  fileForeign:
    "This is not a Bedplate backup or vessel file. Choose a file that ends in .bedplate.",
  fileTruncated:
    "This file is incomplete. Its download or copy may have been cut short, so get it again.",
  fileTooNew: "This file was made by a newer Bedplate. Update the app, then choose it again.",
  fileDamaged: "This file is damaged, or was edited after Bedplate made it. Use another copy.",
  fileUnsafePath: "This file tries to put a document outside Bedplate's own storage.",
  fileMissing: "The phone has cleared its working copy of this file. Choose the file again.",
};

/** `code` is a key of USER_MESSAGES. */
export function createFileError(code, message) {
  return new UserFacingError(message, { code, userMessage: USER_MESSAGES[code] });
}

export async function assertFreeSpace(files, dataBytes) {
  const requiredBytes = Math.ceil(dataBytes * (1 + RESERVE_FRACTION)) + RESERVE_BYTES;
  const freeBytes = await files.getFreeBytes();
  if (requiredBytes <= freeBytes) return;
  throw new UserFacingError(`requiredBytes ${requiredBytes} exceeds freeBytes ${freeBytes}`, {
    code: "storageFull",
    userMessage: `This needs ${formatFileSize(requiredBytes)} of storage. Free ${formatFileSize(requiredBytes - freeBytes)} on the phone and try again.`,
  });
}
