export { isVoiceLink } from "./voice-link";

/** In a new tab: expo-linking would leave the app. */
export async function openUrl(url: string): Promise<void> {
  window.open(url, "_blank", "noopener");
}

// Read at load, before the navigator can rewrite the address.
const openedAt = window.location.href;

export async function initialUrl(): Promise<string | null> {
  return openedAt;
}

/** In a browser, every link loads the page anew. */
export function onUrl(): () => void {
  return () => {};
}

/** A page cannot open the browser's settings. */
export const hasSystemSettings = false;

export async function openSystemSettings(): Promise<void> {}
