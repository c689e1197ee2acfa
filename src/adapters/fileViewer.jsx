import { File } from "expo-file-system";
import { startActivityAsync } from "expo-intent-launcher";
import { Image, Platform, StyleSheet } from "react-native";
import { WebView } from "react-native-webview";

const FLAG_GRANT_READ_URI_PERMISSION = 1;
const WEB_IMAGE_TYPES = ["image/jpeg", "image/png", "image/gif", "image/webp", "image/bmp"];

/**
 * `FileImage` draws a photo, and `ZoomableFile` shows a file of one of `zoomableTypes` with pinch
 * zoom. Android's WebView cannot show a PDF, so only Android has `openInOtherApp`.
 */
export const fileViewer = {
  FileImage,
  ZoomableFile,
  ...Platform.select({
    android: { zoomableTypes: WEB_IMAGE_TYPES, openInOtherApp },
    ios: { zoomableTypes: [...WEB_IMAGE_TYPES, "image/tiff", "application/pdf"] },
  }),
};

/** `resizeMethod` makes Android decode a large photo at the size of the view. */
function FileImage({ uri, ...imageProps }) {
  return <Image {...imageProps} source={{ uri }} resizeMethod="resize" />;
}

/** All origins pass the whitelist, because the library opens any other URL in the browser. */
function ZoomableFile({ uri, label }) {
  return (
    <WebView
      aria-label={label}
      source={{ uri }}
      originWhitelist={["*"]}
      onShouldStartLoadWithRequest={({ url }) => url.startsWith("file://")}
      javaScriptEnabled={false}
      allowsLinkPreview={false}
      allowFileAccess
      style={styles.webView}
    />
  );
}

/** Rejects when no installed app handles `mime`. */
async function openInOtherApp(uri, mime) {
  await startActivityAsync("android.intent.action.VIEW", {
    data: new File(uri).contentUri,
    type: mime,
    flags: FLAG_GRANT_READ_URI_PERMISSION,
  });
}

const styles = StyleSheet.create({ webView: { backgroundColor: "transparent" } });
