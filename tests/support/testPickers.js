import { randomUUID } from "node:crypto";

import { writeTestFile } from "./testFiles";

/** Writes `content`, text or bytes, to the cache and returns it as a picked file. */
export function createPickedFile(files, { name, content }) {
  const uri = files.getCacheUri("picked", randomUUID());
  writeTestFile(uri, content);
  return { uri, name };
}

/**
 * The pickers adapter. `setNextSelection([{ name, content }])` sets what the next picker returns;
 * without it the user cancels.
 */
export function createTestPickers(files) {
  let nextSelection = [];

  async function pickDocuments() {
    return nextSelection.splice(0).map((file) => createPickedFile(files, file));
  }

  async function pickDocument() {
    const [pickedFile = null] = await pickDocuments();
    return pickedFile;
  }

  return {
    pickDocument,
    pickDocuments,
    pickPhoto: pickDocument,
    setNextSelection(selection) {
      nextSelection = [...selection];
    },
  };
}
