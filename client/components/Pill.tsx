import { StyleSheet, View } from "react-native";

import { RADIUS, SPACE, type Tint } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";

export function Pill({ label, tint, icon }: { label: string; tint: Tint; icon?: IconName }) {
  const { ground, ink } = useTheme().tints[tint];
  return (
    <View style={[styles.pill, { backgroundColor: ground, borderColor: `${ink}33` }]}>
      {icon && <Icon name={icon} color={ink} size={12} />}
      <AppText type="tag" color={ink}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "flex-start",
    gap: SPACE.xs,
    paddingHorizontal: SPACE.sm,
    paddingVertical: 2,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
  },
});
