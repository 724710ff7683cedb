import type { ReactNode } from "react";
import { Pressable, StyleSheet, View } from "react-native";

import { RADIUS, SPACE } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { flex, Row } from "./Row";
import { useAction, type Action } from "./useAction";

interface Props {
  title: string;
  subtitle?: string;
  /** An amount, at the end of the title's line. */
  value?: string;
  /** Pills, at the end of the subtitle's line. */
  marks?: ReactNode;
  icon?: IconName;
  danger?: boolean;
  /** Without its own card, as one row of a menu. */
  bare?: boolean;
  onPress: Action;
}

export function ListRow({ title, subtitle, value, marks, icon, danger, bare, onPress }: Props) {
  const theme = useTheme();
  const { run } = useAction(onPress);
  const card = [styles.card, { backgroundColor: theme.card, borderColor: theme.border }];
  return (
    <Pressable
      role="button"
      onPress={run}
      style={({ pressed }) => [
        styles.row,
        !bare && card,
        pressed && { backgroundColor: theme.tints.neutral.ground },
      ]}
    >
      {icon && <Icon name={icon} color={danger ? theme.error : theme.muted} />}
      <View style={[flex.fill, styles.lines]}>
        <Row style={styles.top}>
          <AppText
            type={icon ? "body" : "strong"}
            tone={danger ? "error" : "text"}
            numberOfLines={2}
            style={flex.fill}
          >
            {title}
          </AppText>
          {value ? <AppText type="strong">{value}</AppText> : null}
        </Row>
        {subtitle ? (
          <Row wrap style={styles.bottom}>
            <AppText type="caption" tone="muted" style={flex.share}>
              {subtitle}
            </AppText>
            {marks}
          </Row>
        ) : null}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.md,
    minHeight: 52,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
  },
  card: { borderWidth: 1, borderRadius: RADIUS.card },
  lines: { gap: SPACE.xs },
  top: { alignItems: "flex-start" },
  bottom: { columnGap: SPACE.xs, rowGap: SPACE.xs },
});
