import { create } from "zustand";

import { reportError } from "@/platform/crash-reports";
import type { NotificationPermission } from "@/platform/notification-types";
import { notificationPermission, requestNotificationPermission } from "@/platform/notifications";

export const useNotificationPermission = create<{ permission: NotificationPermission }>(() => ({
  permission: "undetermined",
}));

const remember = (permission: NotificationPermission) =>
  useNotificationPermission.setState({ permission });

/** The provider can change it in the system's settings at any time. */
export const refreshNotificationPermission = () =>
  notificationPermission().then(remember, reportError);

/** Asked after the first sending, when the reason for it is plain. */
export async function askForNotifications(): Promise<void> {
  if (useNotificationPermission.getState().permission !== "undetermined") return;
  await requestNotificationPermission().then(remember, reportError);
}
