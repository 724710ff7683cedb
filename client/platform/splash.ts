import * as SplashScreen from "expo-splash-screen";

/** Call as the app's module loads, or the splash goes at the first frame. */
export function holdSplash(): void {
  void SplashScreen.preventAutoHideAsync();
}

export function hideSplash(): void {
  SplashScreen.hide();
}
