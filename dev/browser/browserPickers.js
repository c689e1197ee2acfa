import { browserFiles, writeBlob } from "./browserFiles";

/** The pickers adapter on the browser's file chooser. */
export const browserPickers = {
  pickDocument,
  pickDocuments: ({ mimeTypes } = {}) => pickFiles({ mimeTypes, multiple: true }),
  pickPhoto: () => pickDocument({ mimeTypes: ["image/*"] }),
};

async function pickDocument({ mimeTypes } = {}) {
  const [pickedFile = null] = await pickFiles({ mimeTypes, multiple: false });
  return pickedFile;
}

async function pickFiles(options) {
  const chosenFiles = await openFileChooser(options);
  return Promise.all(chosenFiles.map(copyToCache));
}

function openFileChooser({ mimeTypes = [], multiple }) {
  return new Promise((resolve) => {
    const input = document.createElement("input");
    Object.assign(input, { type: "file", accept: mimeTypes.join(","), multiple });
    input.addEventListener("change", () => resolve([...input.files]));
    input.addEventListener("cancel", () => resolve([]));
    input.click();
  });
}

async function copyToCache(file) {
  const uri = browserFiles.getCacheUri("picked", crypto.randomUUID());
  await writeBlob(uri, file);
  return { uri, name: file.name };
}
