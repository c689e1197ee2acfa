import { useState } from "react";

import IconTile from "@/src/components/IconTile";
import { useAdapters } from "@/src/contexts/AdaptersContext";
import { createStyleHook } from "@/src/contexts/ThemeContext";
import { isPhotoType } from "@/src/lib/documentFiles";

export const THUMBNAIL_SIZE = 44;

/** Shows the photo at `uri`, or `icon` for any other file and for a photo that does not decode. */
export default function FileThumbnail({ uri, mime, icon = "document-outline" }) {
  const styles = useStyles();
  const { FileImage } = useAdapters().fileViewer;
  const [failedUri, setFailedUri] = useState(null);

  if (!isPhotoType(mime) || uri === failedUri)
    return <IconTile icon={icon} size={THUMBNAIL_SIZE} />;
  return <FileImage aria-hidden uri={uri} onError={() => setFailedUri(uri)} style={styles.photo} />;
}

const useStyles = createStyleHook((colors) => ({
  photo: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderRadius: 10,
    backgroundColor: colors.controlBackground,
  },
}));
