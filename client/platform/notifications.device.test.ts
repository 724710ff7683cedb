import { Platform } from "react-native";

import { fakeNotifee } from "./testing/fake-notifee";
import { settle } from "./testing/native";

const { native, pending, inForeground, inBackground } = fakeNotifee();
const notifications = jest.requireActual("./notifications");
const { reconcileReminders, onNotificationTap } = notifications;

const HOUR = 3_600_000;
const NOW = Date.now();
const reminder = (id, hours, body = "João ainda não respondeu") => ({
  id,
  title: "Lembrete",
  body,
  quoteId: `quote-${id}`,
  at: new Date(NOW + hours * HOUR),
});

beforeEach(() => {
  pending.clear();
  native.createTriggerNotification.mockClear();
});

describe("permission", () => {
  const systemSays = (authorizationStatus) =>
    native.getNotificationSettings.mockResolvedValue({ authorizationStatus });

  it("is undetermined until asked, then denied or granted", async () => {
    systemSays(Platform.OS === "android" ? 0 : -1);
    expect(await notifications.notificationPermission()).toBe("undetermined");

    systemSays(0);
    expect(await notifications.requestNotificationPermission()).toBe("denied");
    expect(native.requestPermission).toHaveBeenCalledTimes(1);

    systemSays(1);
    expect(await notifications.notificationPermission()).toBe("granted");
  });
});

describe("reminders", () => {
  it("are scheduled for their time, with no exact alarm", async () => {
    await reconcileReminders([reminder("a", 72)]);
    const { notification, trigger } = pending.get("a");
    expect(notification).toMatchObject({ title: "Lembrete", data: { quoteId: "quote-a" } });
    expect(trigger.timestamp).toBe(NOW + 72 * HOUR);
    expect(trigger.alarmManager).toBeUndefined();
  });

  it("skip the past and keep the soonest fifty", async () => {
    const hours = Array.from({ length: 70 }, (_, index) => 60 - index);
    await reconcileReminders(hours.map((hour) => reminder(String(hour), hour)));
    expect([...pending.keys()]).toEqual(Array.from({ length: 50 }, (_, index) => `${index + 1}`));
  });

  it("are touched only where they changed", async () => {
    await reconcileReminders(["same", "moved", "reworded", "gone"].map((id) => reminder(id, 1)));
    native.createTriggerNotification.mockClear();

    await reconcileReminders([
      reminder("same", 1),
      reminder("moved", 2),
      reminder("reworded", 1, "Maria"),
    ]);
    const rescheduled = native.createTriggerNotification.mock.calls.map(([{ id }]) => id);
    expect(rescheduled).toEqual(["reworded", "moved"]);
    expect([...pending.keys()]).toEqual(["same", "moved", "reworded"]);
  });

  it("follow the later of two overlapping calls", async () => {
    await Promise.all([reconcileReminders([reminder("a", 1)]), reconcileReminders([])]);
    expect(pending.size).toBe(0);
  });

  it("work again after a failure", async () => {
    native.createTriggerNotification.mockRejectedValueOnce(new Error("full"));
    await expect(reconcileReminders([reminder("a", 1)])).rejects.toThrow("full");
    await reconcileReminders([reminder("a", 1)]);
    expect(pending.has("a")).toBe(true);
  });
});

describe("a tap", () => {
  const PRESS = 1;
  const DISMISSED = 0;
  const opened = jest.fn();
  let stopListening;

  async function show(quoteId) {
    await notifications.showNotification({ id: quoteId, title: "Aprovado", body: "Ana", quoteId });
    return native.displayNotification.mock.lastCall[0];
  }

  afterEach(() => {
    stopListening();
    opened.mockClear();
  });

  it.each([
    ["foreground", inForeground],
    ["background", inBackground],
  ])("opens the quote from the %s, and a dismissal does not", async (where, deliver) => {
    stopListening = onNotificationTap(opened);
    await deliver({ type: DISMISSED, detail: { notification: await show("other") } });
    await deliver({ type: PRESS, detail: { notification: await show(where) } });
    expect(opened.mock.calls).toEqual([[where]]);
  });

  it("that started the app opens the quote", async () => {
    native.getInitialNotification.mockResolvedValueOnce({ notification: await show("cold") });
    stopListening = onNotificationTap(opened);
    await settle();
    expect(opened.mock.calls).toEqual([["cold"]]);
  });

  it("waits for a listener, and counts once when reported twice", async () => {
    const notification = await show("early");
    await inBackground({ type: PRESS, detail: { notification } });
    native.getInitialNotification.mockResolvedValueOnce({ notification });
    stopListening = onNotificationTap(opened);
    expect(opened).toHaveBeenCalledTimes(1);
    await settle();
    expect(opened.mock.calls).toEqual([["early"]]);
  });
});

if (Platform.OS === "android") {
  it("shows on a channel that exists, and opens the app when pressed", async () => {
    await notifications.showNotification(reminder("a", 0));
    expect(native.displayNotification.mock.lastCall[0].android).toMatchObject({
      channelId: native.createChannel.mock.lastCall[0].id,
      pressAction: { id: "default", launchActivity: "default" },
    });
  });
}
