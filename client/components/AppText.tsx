import { Text, type TextProps } from "react-native";

import { TYPE } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

interface Props extends TextProps {
  type?: keyof typeof TYPE;
  tone?: "text" | "muted" | "primary" | "error";
  /** Overrides `tone`. */
  color?: string;
}

export function AppText({ type = "body", tone = "text", color, style, ...text }: Props) {
  const theme = useTheme();
  return <Text {...text} style={[TYPE[type], { color: color ?? theme[tone] }, style]} />;
}
