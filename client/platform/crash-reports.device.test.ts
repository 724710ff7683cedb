import { NativeModules } from "react-native";

// Sentry's native half, which stores and sends. Any call not named here succeeds with nothing.
const native = {
  initNativeSdk: jest.fn(async () => true),
  captureEnvelope: jest.fn(async () => true),
};
NativeModules.RNSentry = new Proxy(native, {
  get: (_, name) => native[name] ?? (async () => null),
});

// As in a release build: in development Sentry asks Metro for source lines.
globalThis.__DEV__ = false;
const sentry = jest.requireMock("@sentry/react-native");
const { startCrashReports, reportError } = jest.requireActual("./crash-reports");

beforeAll(() => jest.spyOn(console, "error").mockImplementation(() => {}));
afterAll(() => sentry.close());

it("sends nothing without a DSN", async () => {
  startCrashReports();
  reportError(new Error("boom"));
  await sentry.flush();
  expect(native.initNativeSdk).not.toHaveBeenCalled();
  expect(native.captureEnvelope).not.toHaveBeenCalled();
});

it("sends an error's type and stack, and none of what users said or typed", async () => {
  const [client, token] = ["Sebastiana", "f00dfeed".repeat(4)];
  process.env.EXPO_PUBLIC_SENTRY_DSN = "https://key@sentry.invalid/1";
  startCrashReports();
  await sentry.flush();

  console.error(`opening /q/${token}`);
  reportError(new RangeError(`cliente ${client}`, { cause: new Error(`GET /q/${token}`) }));
  reportError({ transcript: client, [client]: token });
  await sentry.flush();

  const reports = native.captureEnvelope.mock.calls.map(([envelope]) => atob(envelope));
  expect(reports).toHaveLength(2);
  expect(reports.join()).toContain('"type":"RangeError","value":"","stacktrace":{"frames":[{');
  expect(reports.join()).not.toContain(client);
  expect(reports.join()).not.toContain(token);
  expect(native.initNativeSdk.mock.lastCall[0]).toMatchObject({ maxBreadcrumbs: 0 });
});
