import { StyleSheet, View, type ViewProps } from "react-native";

import { SPACE } from "@/constants/theme";

/** Children side by side. With `wrap` they move to a new line under large system text. */
export function Row({ wrap, style, ...view }: ViewProps & { wrap?: boolean }) {
  return <View {...view} style={[styles.row, wrap && styles.wrap, style]} />;
}

/** For a row's children: `fill` takes the spare width, `share` splits a wrapping row. */
export const flex = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  share: { flexGrow: 1, flexShrink: 1 },
});

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", columnGap: SPACE.md, rowGap: SPACE.sm },
  wrap: { flexWrap: "wrap" },
});
