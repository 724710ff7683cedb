import { StyleSheet, View, type ViewProps } from "react-native";

import { RADIUS, SPACE, type Tint } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

import { AppText } from "./AppText";

interface Props extends ViewProps {
  title?: string;
  tint?: Tint;
  /** No padding, for rows that bring their own. */
  flush?: boolean;
}

export function Card({ title, tint, flush, style, children, ...view }: Props) {
  const theme = useTheme();
  const colours = tint
    ? { backgroundColor: theme.tints[tint].ground, borderColor: `${theme.tints[tint].ink}55` }
    : { backgroundColor: theme.card, borderColor: theme.border };
  return (
    <View {...view} style={[styles.card, colours, flush ? styles.flush : styles.padded, style]}>
      {title ? <Heading>{title}</Heading> : null}
      {children}
    </View>
  );
}

export function Heading({ children }: { children: string }) {
  return (
    <AppText type="headline" role="heading" aria-level={2}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: RADIUS.card },
  padded: { padding: SPACE.lg, gap: SPACE.md },
  flush: { overflow: "hidden" },
});
