import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { COLUMN, SPACE } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";
import { t } from "@/i18n";

import { AppText } from "./AppText";
import { IconButton } from "./IconButton";
import { flex } from "./Row";

export interface ScreenFrame {
  title: string;
  /** With none, this is a top-level screen, under a large title. */
  onBack?: () => void;
  /** Buttons at the end of the header. */
  actions?: ReactNode;
  /** Stays at the foot, clear of the home bar. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({ title, onBack, actions, footer, children }: ScreenFrame) {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.fill, { backgroundColor: theme.page, paddingTop: insets.top }]}>
      <View style={[styles.header, onBack ? styles.nested : styles.top]}>
        {onBack && <IconButton icon="arrow-left" label={t.common.back} onPress={onBack} />}
        <AppText
          type={onBack ? "headline" : "title"}
          role="heading"
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
          style={flex.fill}
        >
          {title}
        </AppText>
        {actions}
      </View>
      <View style={styles.fill}>{children}</View>
      {footer ? (
        <View
          style={[
            styles.footer,
            {
              backgroundColor: theme.card,
              borderColor: theme.border,
              paddingBottom: insets.bottom,
            },
          ]}
        >
          <View style={styles.footerColumn}>{footer}</View>
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    ...COLUMN,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.xs,
    paddingRight: SPACE.md,
  },
  top: { minHeight: 64, paddingLeft: SPACE.lg },
  nested: { minHeight: 56, paddingLeft: SPACE.xs },
  footer: { borderTopWidth: 1 },
  footerColumn: {
    ...COLUMN,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    gap: SPACE.sm,
  },
});
