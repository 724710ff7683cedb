import { Pressable, StyleSheet } from "react-native";

import { RADIUS, SIZE } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

import { Icon, type IconName } from "./Icon";
import { useAction, type Action } from "./useAction";

interface Props {
  icon: IconName;
  label: string;
  onPress: Action;
  color?: string;
}

export function IconButton({ icon, label, onPress, color }: Props) {
  const theme = useTheme();
  const { run } = useAction(onPress);
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={run}
      style={({ pressed }) => [styles.button, pressed && { backgroundColor: theme.border }]}
    >
      <Icon name={icon} color={color ?? theme.text} size={22} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZE.target,
    height: SIZE.target,
    borderRadius: RADIUS.pill,
    alignItems: "center",
    justifyContent: "center",
  },
});
