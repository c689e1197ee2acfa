import { useState } from "react";
import { View } from "react-native";

import { PREVIEW_WIDTH_PX } from "@/src/reports/buildReport";

/** An iframe ignores the viewport meta tag, so it is scaled to the width as a WebView would be. */
export default function BrowserHtmlPreview({ html, label }) {
  const [layout, setLayout] = useState(null);
  return (
    <View
      style={{ flex: 1, overflow: "hidden" }}
      onLayout={(event) => setLayout(event.nativeEvent.layout)}
    >
      {layout?.width ? (
        <iframe title={label} sandbox="" srcDoc={html} style={buildFrameStyle(layout)} />
      ) : null}
    </View>
  );
}

function buildFrameStyle({ width, height }) {
  const scale = width / PREVIEW_WIDTH_PX;
  return {
    position: "absolute",
    width: PREVIEW_WIDTH_PX,
    height: height / scale,
    border: 0,
    transform: `scale(${scale})`,
    transformOrigin: "top left",
  };
}
