// The libraries' own stand-ins for native code that jest-expo does not cover.
jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/src/mock"));

// jest-expo poses as Expo Go, which this app cannot run in.
jest.mock("expo/src/environment/ExpoGo", () => ({ isRunningInExpoGo: () => false }));

// Sentry starts a five-second timer as it loads, which would keep jest from exiting.
jest.mock("@sentry/react-native", () => {
  const timers = jest.spyOn(globalThis, "setInterval").mockImplementation(() => 0);
  const sentry = jest.requireActual("@sentry/react-native");
  timers.mockRestore();
  return sentry;
});
