import * as Haptics from "expo-haptics";

// A phone with no vibrator rejects, and the action goes on without it.
const ignore = () => {};

export function tapFeedback(): void {
  Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(ignore);
}

export function successFeedback(): void {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(ignore);
}
