import { useColorScheme } from "react-native";

import { THEMES, type Theme } from "@/constants/theme";

export function useTheme(): Theme {
  return useColorScheme() === "dark" ? THEMES.dark : THEMES.light;
}
