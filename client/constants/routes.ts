import type { NavigatorScreenParams } from "@react-navigation/native";
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from "@react-navigation/native-stack";

export type TabRoutes = {
  Quotes: undefined;
  Clients: undefined;
  PriceList: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  /** With a draft's key, what is said amends that draft. */
  Voice: { draftKey: string } | undefined;
  Editor: { draftKey: string };
  Preview: { quoteId: string };
  Quote: { quoteId: string };
  Receipt: { quoteId: string };
  Client: { clientId: string };
  ClientForm: { clientId: string | null };
  PriceForm: { priceId: string | null };
  Profile: undefined;
  Card: undefined;
};

export type ScreenProps<Route extends keyof StackRoutes> = NativeStackScreenProps<
  StackRoutes,
  Route
>;
export type Navigation = NativeStackNavigationProp<StackRoutes>;
