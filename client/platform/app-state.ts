import { AppState, type AppStateStatus } from "react-native";

// iOS is "inactive" under a permission dialog or the control centre, with the app still in view.
const isInView = (status: AppStateStatus) => status !== "background";

export function isForeground(): boolean {
  return isInView(AppState.currentState);
}

/** Returns the way to stop listening. */
export function onForegroundChange(listener: (active: boolean) => void): () => void {
  let active = isForeground();
  const subscription = AppState.addEventListener("change", (status) => {
    if (isInView(status) === active) return;
    active = !active;
    listener(active);
  });
  return () => subscription.remove();
}
