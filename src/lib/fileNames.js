/** Controls, bidirectional overrides, and characters that a file system or a URI parser reserves. */
const UNSAFE_CHARACTER_PATTERN =
  /[\u0000-\u001f\u007f\u202a-\u202e\u2066-\u2069/\\:*?"<>|#%^`[\]{}]/g;
const EXTENSION_PATTERN = /\.([a-z\d]{1,10})$/i;
/** A code point takes up to 4 bytes in UTF-8, and file systems allow 255 bytes in a name. */
const BASE_NAME_MAX_CODE_POINTS = 60;

/** Returns a file name that is valid on iOS, Android and Windows. `extension` has no dot. */
export function buildFileName(title, extension) {
  const safeTitle = trimName(title.replace(UNSAFE_CHARACTER_PATTERN, " ").replace(/\s+/g, " "));
  const shortTitle = trimName([...safeTitle].slice(0, BASE_NAME_MAX_CODE_POINTS).join(""));
  const baseName = shortTitle || "Untitled";
  return extension ? `${baseName}.${extension}` : baseName;
}

/** Returns the lowercase extension without its dot, or "" when `fileName` has none. */
export function getFileExtension(fileName) {
  return EXTENSION_PATTERN.exec(fileName)?.[1].toLowerCase() ?? "";
}

export function removeFileExtension(fileName) {
  return fileName.replace(EXTENSION_PATTERN, "");
}

/** A leading dot hides a file, and Windows refuses a trailing dot or space. */
function trimName(name) {
  return name.replace(/^[. ]+|[. ]+$/g, "");
}
