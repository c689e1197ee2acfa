import { WebView } from "react-native-webview";

// WebView opens a URL outside originWhitelist in the browser, so every origin passes that check and
// isInlineDocument refuses the navigation instead.
const ALL_ORIGINS = ["*"];

/** Shows `html` fitted to the width, with pinch zoom and without scripts or navigation. */
export default function HtmlPreview({ html, label }) {
  return (
    <WebView
      aria-label={label}
      source={{ html }}
      javaScriptEnabled={false}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={isInlineDocument}
      dataDetectorTypes={["none"]}
      textZoom={100}
    />
  );
}

function isInlineDocument({ url }) {
  return url === "about:blank";
}
