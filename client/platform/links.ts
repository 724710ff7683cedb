import * as Linking from "expo-linking";

export { isVoiceLink } from "./voice-link";

export async function openUrl(url: string): Promise<void> {
  await Linking.openURL(url);
}

/** The link that started the app, if one did. */
export function initialUrl(): Promise<string | null> {
  return Linking.getInitialURL();
}

/** Links that arrive while the app runs. Returns the way to stop listening. */
export function onUrl(listener: (url: string) => void): () => void {
  const subscription = Linking.addEventListener("url", ({ url }) => listener(url));
  return () => subscription.remove();
}

export const hasSystemSettings: boolean = true;

export function openSystemSettings(): Promise<void> {
  return Linking.openSettings();
}
