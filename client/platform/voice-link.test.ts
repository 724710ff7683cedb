import { expect, it } from "vitest";

import { isVoiceLink } from "./voice-link";

it.each([
  ["orcamento://voice", true],
  ["orcamento:///voice/", true],
  ["http://127.0.0.1:5000/voice", true],
  ["https://example.com/voice?from=home", true],
  ["orcamento://voicemail", false],
  ["orcamento://", false],
  ["https://example.com/c/voice", false],
  ["https://example.com?next=/voice", false],
  ["https://voice", false],
  ["br.com.example:/oauthredirect?code=voice", false],
])("%s opens the voice quote: %s", (url, expected) => {
  expect(isVoiceLink(url)).toBe(expected);
});
