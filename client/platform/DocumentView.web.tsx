import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { PAPER_PX } from "@shared/document/paper";

import type { DocumentViewProps } from "./DocumentView.types";

/**
 * The frame is laid out at the sheet's own width and then scaled, so that lines break as they do
 * in print. A zoomed sheet is wider than its frame, and scrolls inside it.
 */
export function DocumentView({ html, label, zoom = 1 }: DocumentViewProps) {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const scale = (width / PAPER_PX.width) * zoom;
  return (
    <View style={styles.fill} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      {width > 0 && (
        <iframe
          title={label}
          srcDoc={html}
          sandbox=""
          style={{
            position: "absolute",
            border: 0,
            width: width / scale,
            height: height / scale,
            transform: `scale(${scale})`,
            transformOrigin: "0 0",
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: "hidden" },
});
