import { useEffect, useState } from "react";
import { Image } from "react-native";

import { readBlob } from "./browserFiles";

const PDF_TYPE = "application/pdf";

export const browserFileViewer = {
  FileImage,
  ZoomableFile: PdfFrame,
  zoomableTypes: [PDF_TYPE],
};

function FileImage({ uri, ...imageProps }) {
  const objectUrl = useObjectUrl(uri);
  return <Image {...imageProps} source={objectUrl && { uri: objectUrl }} />;
}

function PdfFrame({ uri, label }) {
  const objectUrl = useObjectUrl(uri, PDF_TYPE);
  if (!objectUrl) return null;
  return (
    <iframe title={label} src={`${objectUrl}#toolbar=0&view=FitH`} style={{ flex: 1, border: 0 }} />
  );
}

/** The URL is never revoked, because an image that is still loading would log an error. */
function useObjectUrl(uri, type) {
  const [objectUrl, setObjectUrl] = useState();

  useEffect(() => {
    readBlob(uri).then((blob) => setObjectUrl(URL.createObjectURL(new Blob([blob], { type }))));
  }, [uri, type]);

  return objectUrl;
}
