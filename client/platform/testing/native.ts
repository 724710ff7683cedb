import { AppState, DeviceEventEmitter, Linking } from "react-native";

const core = jest.requireMock("expo-modules-core");

/**
 * Stands in for the native half of an Expo module, so that the library's own JavaScript still
 * runs. Call it before the library loads.
 */
export function fakeExpoModule(name, members) {
  const fake = Object.assign(new core.NativeModule(), { __expo_module_name__: name }, members);
  for (const lookUp of ["requireNativeModule", "requireOptionalNativeModule"]) {
    const next = core[lookUp];
    core[lookUp] = (wanted) => (wanted === name ? fake : next(wanted));
  }
  return fake;
}

// React Native's preset stubs these two with functions that never call back.
for (const service of [AppState, Linking]) {
  service.addEventListener.mockImplementation((type, listener) =>
    DeviceEventEmitter.addListener(`fake:${type}`, listener),
  );
}
AppState.currentState = "active";

export function setAppState(state) {
  AppState.currentState = state;
  DeviceEventEmitter.emit("fake:change", state);
}

export function deliverUrl(url) {
  DeviceEventEmitter.emit("fake:url", { url });
}

/** Lets every pending promise run. */
export const settle = () => new Promise(jest.requireActual("node:timers").setImmediate);
