// The whole app from its entry file, with the phone's modules in place of their web twins.
import "@/platform/testing/fake-crypto";
import "@/platform/testing/fake-storage";
import "react-native-gesture-handler/jestSetup";

import { fireEvent, render, screen } from "@testing-library/react-native";
import { File, Paths } from "expo-file-system";
import { AppRegistry, Linking, NativeModules } from "react-native";

import { fakeNotifee } from "@/platform/testing/fake-notifee";
import { emit, recogniser, resetRecogniser } from "@/platform/testing/fake-recogniser";
import { fakeExpoModule } from "@/platform/testing/native";
import { VOICE_LINK } from "@/platform/voice-link";

jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
jest.mock("expo/src/environment/ExpoGo", () => ({ isRunningInExpoGo: () => false }));
// The connection lasts just long enough to sign in.
jest.mock("@/data/api/http", () => ({
  axiosHttp:
    () =>
    async ({ path }) => {
      if (path !== "/auth/google") throw new Error("Network Error");
      const user = jest.requireActual("@shared/testing/samples").sampleUser();
      const links = { publicUrl: "https://example.com", ownerKey: "key" };
      return { status: 200, body: { token: "session", user, links } };
    },
}));

// Polling and retries would otherwise outlive the test.
jest.useFakeTimers();

const notifee = fakeNotifee();
notifee.native.getNotificationSettings.mockResolvedValue({ authorizationStatus: 1 });
NativeModules.AndroidWidget = {};
NativeModules.RNCWebViewModule = {};
fakeExpoModule("ExpoLocalization", { getLocales: () => [{ languageCode: "pt" }] });
const sharing = fakeExpoModule("ExpoSharing", { shareAsync: jest.fn(async () => {}) });
fakeExpoModule("ExpoPrint", {
  // The "PDF" is the HTML that the system was given.
  async printToFileAsync({ html }) {
    const file = new File(Paths.cache, "printed.pdf");
    file.write(html);
    return { uri: file.uri };
  },
});

const registered = jest.spyOn(AppRegistry, "registerComponent");
jest.requireActual("./index");
const { t } = jest.requireActual("@/i18n");
const Root = registered.mock.lastCall[1]();

const PATIENCE = { timeout: 6_000 };
const button = (name) => screen.findByRole("button", { name }, PATIENCE);
const tap = async (name) => fireEvent.press(await button(name));

it("goes offline from the widget, through dictation, to a shared PDF and a reminder", async () => {
  // The app runs on its own promises and timers, as on a phone; the queries below wait for it.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  resetRecogniser();
  recogniser.start.mockImplementation(() => setTimeout(emit.start));
  recogniser.stop.mockImplementation(() => setTimeout(emit.end));
  Linking.getInitialURL.mockResolvedValue(VOICE_LINK);
  render(<Root />);

  await tap(t.signIn.button);
  await tap(t.voice.start);
  await screen.findByText(t.voice.listening, {}, PATIENCE);
  emit.partial("cliente João, troca de tomada, três unidades, trinta reais cada");
  await tap(t.voice.stop);
  await screen.findByDisplayValue("João", {}, PATIENCE);

  await tap(t.editor.preview);
  await tap(t.preview.share);
  await screen.findByText(t.sending.sharedOffline, {}, PATIENCE);

  const document = new File(sharing.shareAsync.mock.lastCall[0]).textSync();
  expect(document).toContain("João");
  expect(document).toMatch(/R\$\s90,00/);
  expect([...notifee.pending.values()].map(({ notification }) => notification.title)).toEqual([
    expect.stringContaining("João"),
  ]);
});
