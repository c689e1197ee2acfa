import { useState } from "react";
import { StyleSheet } from "react-native";

import ScrollingEmptyState from "@/src/components/ScrollingEmptyState";
import { useAdapters } from "@/src/contexts/AdaptersContext";
import { describeFile, isPhotoType } from "@/src/lib/documentFiles";

const OPEN_MESSAGE = "Tap Open to read this file in another app on this phone.";
const SHARE_MESSAGE = "Bedplate cannot show this file. Tap Share to open it in another app.";

/** Shows the file in the app where the platform can, and otherwise says how to open it. */
export default function DocumentPreview({ document }) {
  const { FileImage, ZoomableFile, zoomableTypes, openInOtherApp } = useAdapters().fileViewer;
  const [hasDecodingFailed, setHasDecodingFailed] = useState(false);
  const { uri, mime, title } = document;

  if (zoomableTypes.includes(mime)) return <ZoomableFile uri={uri} label={title} />;
  if (isPhotoType(mime) && !hasDecodingFailed) {
    return (
      <FileImage
        accessible
        aria-label={title}
        uri={uri}
        resizeMode="contain"
        onError={() => setHasDecodingFailed(true)}
        style={styles.photo}
      />
    );
  }
  return (
    <ScrollingEmptyState
      icon="document-text-outline"
      title={describeFile(document.fileUri, document.sizeBytes)}
      message={openInOtherApp ? OPEN_MESSAGE : SHARE_MESSAGE}
    />
  );
}

const styles = StyleSheet.create({ photo: { flex: 1 } });
