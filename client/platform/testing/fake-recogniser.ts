import { fakeExpoModule } from "./native";

/** Spies on the library's native calls, kept apart because it rebinds some of them. */
export const recogniser = {
  start: jest.fn(),
  stop: jest.fn(),
  abort: jest.fn(),
  isRecognitionAvailable: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
};

const native = fakeExpoModule("ExpoSpeechRecognition", recogniser);

export function resetRecogniser() {
  Object.values(recogniser).forEach((spy) => spy.mockReset());
  recogniser.isRecognitionAvailable.mockReturnValue(true);
  recogniser.getPermissionsAsync.mockResolvedValue({ granted: true });
}

const result = (transcript, isFinal) =>
  native.emit("result", { isFinal, results: transcript ? [{ transcript }] : [] });

/** The native events, as the library's Kotlin and Swift send them. */
export const emit = {
  start: () => native.emit("start", null),
  partial: (text) => result(text, false),
  final: (text) => result(text, true),
  error: (error) => native.emit("error", { error, message: "" }),
  end: () => native.emit("end", null),
  volume: (value) => native.emit("volumechange", { value }),
};
