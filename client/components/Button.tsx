import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from "react-native";

import { RADIUS, SIZE, SPACE, type Theme } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";
import { useAction, type Action } from "./useAction";

export type ButtonLook = "filled" | "outlined" | "plain" | "danger";

interface Props {
  label: string;
  onPress: Action;
  look?: ButtonLook;
  icon?: IconName;
  /** Overrides the colour of the label, for a plain button on a tint. */
  color?: string;
  style?: StyleProp<ViewStyle>;
}

const looksOf = (theme: Theme) => ({
  filled: { ink: theme.onFill, box: { backgroundColor: theme.fill } },
  danger: { ink: theme.onFill, box: { backgroundColor: theme.dangerFill } },
  outlined: {
    ink: theme.primary,
    box: { backgroundColor: theme.card, borderColor: theme.primary, borderWidth: 1 },
  },
  plain: { ink: theme.primary, box: styles.plain },
});

export function Button({ label, onPress, look = "filled", icon, color, style }: Props) {
  const { ink, box } = looksOf(useTheme())[look];
  const { run, busy } = useAction(onPress);
  return (
    <Touchable onPress={run} aria-busy={busy} style={[styles.button, box, style]}>
      {busy && look !== "plain" ? (
        <ActivityIndicator color={ink} aria-hidden />
      ) : (
        icon && <Icon name={icon} color={color ?? ink} size={18} />
      )}
      <AppText
        type={look === "plain" ? "label" : "strong"}
        color={color ?? ink}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZE.button,
    minWidth: SIZE.target,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.pill,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.sm,
  },
  plain: { minHeight: SIZE.target, paddingHorizontal: SPACE.xs },
  label: { flexShrink: 1, textAlign: "center" },
});
