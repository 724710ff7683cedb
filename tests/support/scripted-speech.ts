import type { Page } from "@playwright/test";

interface ScriptedRecognition {
  hear(words: string): void;
  fail(error: string): void;
  stop(): void;
}

declare global {
  interface Window {
    runningRecognition?: ScriptedRecognition;
  }
}

/** Puts a scripted recogniser in the place of the browser's. Call before the page loads. */
export async function installScriptedSpeech(page: Page): Promise<void> {
  await page.addInitScript(() => {
    class Recognition extends EventTarget implements ScriptedRecognition {
      private phrase = "";

      start() {
        setTimeout(() => {
          window.runningRecognition = this;
          this.emit("start");
        });
      }

      hear(words: string) {
        this.phrase = `${this.phrase} ${words}`.trim();
        this.emitPhrase(false);
      }

      stop() {
        this.end(() => this.phrase && this.emitPhrase(true));
      }

      abort() {
        this.fail("aborted");
      }

      fail(error: string) {
        this.end(() => this.emit("error", { error, message: "" }));
      }

      private end(lastEvent: () => void) {
        if (window.runningRecognition !== this) return;
        window.runningRecognition = undefined;
        setTimeout(() => {
          lastEvent();
          this.emit("end");
        });
      }

      private emitPhrase(isFinal: boolean) {
        const result = Object.assign([{ transcript: this.phrase, confidence: 0.9 }], { isFinal });
        this.emit("result", { resultIndex: 0, results: [result] });
      }

      private emit(type: string, fields = {}) {
        this.dispatchEvent(Object.assign(new Event(type), fields));
      }
    }
    Object.assign(window, { SpeechRecognition: Recognition, webkitSpeechRecognition: Recognition });
  });
}

const listening = (page: Page) => page.waitForFunction(() => window.runningRecognition);

/** Waits for the app to listen, then gives one partial a word. The final comes when it stops. */
export async function speak(page: Page, text: string): Promise<void> {
  await listening(page);
  await page.evaluate(async (words) => {
    for (const word of words) {
      window.runningRecognition?.hear(word);
      await new Promise((resolve) => setTimeout(resolve));
    }
  }, text.split(/\s+/));
}

/** The recogniser ends by itself, as it does at a pause. */
export async function endRecognition(page: Page): Promise<void> {
  await listening(page);
  await page.evaluate(() => window.runningRecognition?.stop());
}

/**
 * Ends the recognition with a Web Speech error code, such as "not-allowed" or "network". The app
 * listens again after "no-speech": it reports silence at the third in a row, or when stopped.
 */
export async function failRecognition(page: Page, errorCode: string): Promise<void> {
  await listening(page);
  await page.evaluate((code) => window.runningRecognition?.fail(code), errorCode);
}
