import Feather from "@expo/vector-icons/Feather";

export type IconName = keyof typeof Feather.glyphMap;

export const ICON_FONT = Feather.font;

export function Icon({ name, color, size = 20 }: { name: IconName; color: string; size?: number }) {
  return <Feather name={name} color={color} size={size} aria-hidden />;
}
