import { renderHook } from "@testing-library/react-native";
import { Linking, NativeModules } from "react-native";

import { deliverUrl, fakeExpoModule, setAppState, settle } from "./testing/native";

const spies = (...names) =>
  Object.fromEntries(names.map((name) => [name, jest.fn(async () => true)]));

const clipboard = fakeExpoModule("ExpoClipboard", spies("setStringAsync"));
const haptics = fakeExpoModule("ExpoHaptics", spies("impactAsync", "notificationAsync"));
const splash = fakeExpoModule("ExpoSplashScreen", spies("preventAutoHideAsync", "hide"));
const screen = fakeExpoModule("ExpoKeepAwake", spies("activate", "deactivate"));
const locales = fakeExpoModule("ExpoLocalization", spies("getLocales"));
const shareOnAndroid = jest.fn(async () => ({ action: "sharedAction" }));
const shareOnIos = jest.fn((options, onError, onDone) => onDone(true));
NativeModules.ShareModule = { share: shareOnAndroid };
NativeModules.ActionSheetManager = { showShareActionSheetWithOptions: shareOnIos };

const load = jest.requireActual;

it.each([
  [["en", "pt"], "en"],
  [["pt", "en"], "pt"],
  [["es", "en"], "pt"],
])("speaks, on a phone set to %j, %s", (languages, expected) => {
  locales.getLocales.mockReturnValue(languages.map((languageCode) => ({ languageCode })));
  expect(load("./locale").deviceLanguage()).toBe(expected);
});

it("copies text, and throws when the clipboard refuses", async () => {
  const { copyText } = load("./clipboard");
  await copyText("000201");
  expect(clipboard.setStringAsync.mock.lastCall[0]).toBe("000201");
  clipboard.setStringAsync.mockResolvedValue(false);
  await expect(copyText("000201")).rejects.toThrow("refused");
});

it("hands text to the system's share sheet", async () => {
  expect(await load("./share-text").shareText("Segue o orçamento")).toBe("shared");
  const sheets = [...shareOnAndroid.mock.calls, ...shareOnIos.mock.calls];
  expect(sheets.map(([{ message }]) => message)).toEqual(["Segue o orçamento"]);
});

it("vibrates, and goes on where it cannot", async () => {
  haptics.impactAsync.mockRejectedValue(new Error("No vibrator"));
  load("./haptics").tapFeedback();
  load("./haptics").successFeedback();
  await settle();
  expect(haptics.impactAsync).toHaveBeenCalledWith("light");
  expect(haptics.notificationAsync).toHaveBeenCalledWith("success");
});

it("holds the splash until told", () => {
  load("./splash").holdSplash();
  expect(splash.preventAutoHideAsync).toHaveBeenCalled();
  expect(splash.hide).not.toHaveBeenCalled();
  load("./splash").hideSplash();
  expect(splash.hide).toHaveBeenCalled();
});

it("keeps the screen awake only while asked to", async () => {
  const { rerender } = renderHook(load("./keep-awake").useScreenAwake, { initialProps: false });
  expect(screen.activate).not.toHaveBeenCalled();
  rerender(true);
  rerender(false);
  await settle();
  expect(screen.activate).toHaveBeenCalledTimes(1);
  expect(screen.deactivate.mock.calls).toEqual(screen.activate.mock.calls);
});

it("reports leaving and returning, but not a system dialog", () => {
  const { isForeground, onForegroundChange } = load("./app-state");
  const listener = jest.fn();
  const stop = onForegroundChange(listener);
  ["inactive", "active", "inactive", "background"].forEach(setAppState);
  expect(isForeground()).toBe(false);
  setAppState("active");
  stop();
  setAppState("background");
  expect(listener.mock.calls).toEqual([[false], [true]]);
});

it("receives the widget's link on a cold start and a warm one", async () => {
  const { initialUrl, onUrl } = load("./links");
  Linking.getInitialURL.mockResolvedValue("orcamento://voice");
  expect(await initialUrl()).toBe("orcamento://voice");

  const listener = jest.fn();
  const stop = onUrl(listener);
  deliverUrl("orcamento://voice");
  stop();
  deliverUrl("orcamento://late");
  expect(listener.mock.calls).toEqual([["orcamento://voice"]]);
});

it("opens other apps and the system's settings", async () => {
  await load("./links").openUrl("https://wa.me/5511987654321");
  await load("./links").openSystemSettings();
  expect(Linking.openURL).toHaveBeenCalledWith("https://wa.me/5511987654321");
  expect(Linking.openSettings).toHaveBeenCalled();
});
