import type { TextStyle } from "react-native";

export const INPUT_RESET: TextStyle = {};
