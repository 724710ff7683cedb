import { useNavigation } from "@react-navigation/native";

import type { Navigation } from "@/constants/routes";

export const useAppNavigation = () => useNavigation<Navigation>();
