import { StyleSheet, View } from "react-native";

import { RADIUS, SPACE, type Tint } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

import { AppText } from "./AppText";
import { Button } from "./Button";
import { Icon, type IconName } from "./Icon";
import { flex } from "./Row";
import type { Action } from "./useAction";

export interface BannerAction {
  label: string;
  onPress: Action;
}

interface Props {
  tint: Tint;
  icon: IconName;
  message: string;
  actions?: (BannerAction | false)[];
}

export function Banner({ tint, icon, message, actions = [] }: Props) {
  const { ground, ink } = useTheme().tints[tint];
  const shown = actions.filter((action) => action !== false);
  return (
    <View role="status" aria-live="polite" style={[styles.banner, { backgroundColor: ground }]}>
      <Icon name={icon} color={ink} />
      <View style={flex.fill}>
        <AppText type="caption">{message}</AppText>
        {shown.length > 0 && (
          <View style={styles.actions}>
            {shown.map((action) => (
              <Button key={action.label} look="plain" color={ink} {...action} />
            ))}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: "row", gap: SPACE.md, padding: SPACE.md, borderRadius: RADIUS.card },
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: SPACE.md,
    marginLeft: -SPACE.xs,
    marginTop: -SPACE.xs,
    marginBottom: -SPACE.md,
  },
});
