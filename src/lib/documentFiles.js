import { getFileExtension } from "./fileNames";
import { formatQuantity } from "./numbers";

const BYTES_PER_KB = 1024;
const BYTES_PER_MB = 1024 * 1024;
export const DOCUMENT_MAX_BYTES = 50 * BYTES_PER_MB;

const MIME_TYPES_BY_EXTENSION = {
  pdf: "application/pdf",
  jpg: "image/jpeg",
  jpeg: "image/jpeg",
  png: "image/png",
  gif: "image/gif",
  webp: "image/webp",
  bmp: "image/bmp",
  heic: "image/heic",
  heif: "image/heif",
  avif: "image/avif",
  tif: "image/tiff",
  tiff: "image/tiff",
  txt: "text/plain",
  csv: "text/csv",
  rtf: "application/rtf",
  doc: "application/msword",
  docx: "application/vnd.openxmlformats-officedocument.wordprocessingml.document",
  xls: "application/vnd.ms-excel",
  xlsx: "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
  ppt: "application/vnd.ms-powerpoint",
  pptx: "application/vnd.openxmlformats-officedocument.presentationml.presentation",
  zip: "application/zip",
  mp4: "video/mp4",
  mov: "video/quicktime",
};

export function getMimeType(fileName) {
  return MIME_TYPES_BY_EXTENSION[getFileExtension(fileName)] ?? "application/octet-stream";
}

/** Returns the usual extension of `mime`, or undefined for an unknown type. */
export function findExtension(mime) {
  const extensions = Object.keys(MIME_TYPES_BY_EXTENSION);
  return extensions.find((extension) => MIME_TYPES_BY_EXTENSION[extension] === mime);
}

/** True for the image types that both platforms decode; Android has no TIFF decoder. */
export function isPhotoType(mime) {
  return mime.startsWith("image/") && mime !== "image/tiff";
}

/** Rounds up, so that a file just over a limit never prints as the limit itself. */
export function formatFileSize(sizeBytes) {
  if (sizeBytes < BYTES_PER_MB) return formatQuantity(Math.ceil(sizeBytes / BYTES_PER_KB), "KB");
  return formatQuantity(Math.ceil((sizeBytes * 10) / BYTES_PER_MB) / 10, "MB");
}

/** Returns text such as "PDF, 2.4 MB". */
export function describeFile(fileName, sizeBytes) {
  return `${getFileExtension(fileName).toUpperCase() || "File"}, ${formatFileSize(sizeBytes)}`;
}
