import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { WebView } from "react-native-webview";

import { PAPER_PX } from "@shared/document/paper";

import type { DocumentViewProps } from "./DocumentView.types";

const MAX_PINCH = 5;

/** The viewport does the fitting, which leaves the document itself just as it is printed. */
function fitted(html: string, width: number, zoom: number): string {
  const fit = width / PAPER_PX.width;
  const viewport = `width=${PAPER_PX.width}, initial-scale=${fit * zoom}, minimum-scale=${fit}, maximum-scale=${fit * MAX_PINCH}`;
  return html.replace("</head>", `<meta name="viewport" content="${viewport}"></head>`);
}

export function DocumentView({ html, label, zoom = 1 }: DocumentViewProps) {
  const [width, setWidth] = useState(0);
  return (
    <View style={styles.fill} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {width > 0 && (
        <WebView
          // A web view keeps its old scale when it only reloads.
          key={`${width} ${zoom}`}
          accessibilityLabel={label}
          source={{ html: fitted(html, width, zoom) }}
          style={styles.fill}
          javaScriptEnabled={false}
          // An address outside this list would be opened in the browser, not refused.
          originWhitelist={["*"]}
          onShouldStartLoadWithRequest={({ url }) => url === "about:blank"}
          allowsLinkPreview={false}
          dataDetectorTypes={["none"]}
          textZoom={100}
          setBuiltInZoomControls
          setDisplayZoomControls={false}
          nestedScrollEnabled
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, backgroundColor: "transparent" },
});
