import { createElement } from "react";

const IMAGE_TYPES = ["image/jpeg", "image/png"];

/**
 * Has the real adapter's shape on each platform. On Android, `openedFiles` records each
 * `{ uri, mime }`, and clearing `hasViewerApp` makes opening fail.
 */
export function createTestFileViewer(platform = process.env.EXPO_OS) {
  const components = {
    FileImage: (props) => createElement("FileImage", props),
    ZoomableFile: ({ uri, label }) => createElement("ZoomableFile", { uri, "aria-label": label }),
  };
  if (platform !== "android")
    return { ...components, zoomableTypes: [...IMAGE_TYPES, "application/pdf"] };

  const fileViewer = {
    ...components,
    zoomableTypes: IMAGE_TYPES,
    hasViewerApp: true,
    openedFiles: [],
    async openInOtherApp(uri, mime) {
      if (!fileViewer.hasViewerApp) throw new Error("No Activity found to handle Intent");
      fileViewer.openedFiles.push({ uri, mime });
    },
  };
  return fileViewer;
}
