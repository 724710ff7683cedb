import type { Speech } from "../numbers/speech";
import { keySet } from "../tokens/keys";
import { isGlue, PAUSE, type Range, tokenAt } from "../tokens/token";
import { PHONE_CUES } from "../vocabulary/names";

export interface Found<T> extends Range {
  value: T;
}

const cues = keySet(PHONE_CUES);
const CUE_REACH = 5;
const OWNERS = keySet("dele dela cliente");
const WITH_AREA_CODE = /^[1-9]{2}(9\d{8}|[2-8]\d{7})$/;
const LOCAL = /^(9\d{8}|[2-9]\d{7})$/;

/** The digits that a phone number would take from here: "meia" is 6, "oitenta e cinco" 85. */
function digitsAt(
  { tokens, numerals }: Speech,
  at: number,
): { digits: string; to: number } | undefined {
  const token = tokenAt(tokens, at);
  // "DDD 21, número 99876-5432".
  if (token.key === "numero") return { digits: "", to: at + 1 };
  if (token.digits)
    return token.text.includes(",")
      ? undefined
      : { digits: token.text.replace(/\./g, ""), to: at + 1 };
  if (token.key === "meia") return { digits: "6", to: at + 1 };
  const numeral = numerals[at]?.find(({ value }) => Number.isInteger(value));
  return numeral && { digits: String(numeral.value), to: numeral.to };
}

/** Where the words that announce a number begin ("o zap dela é"), if any do. */
function cueBefore({ tokens }: Speech, from: number): number | undefined {
  let cue: number | undefined;
  for (let at = from - 1; at >= Math.max(0, from - CUE_REACH); at--) {
    const token = tokenAt(tokens, at);
    if (cues.has(token.key)) cue = at;
    else if (!isGlue(token) && !OWNERS.has(token.key)) break;
  }
  return cue;
}

function readPhoneAt(speech: Speech, from: number): Found<string> | undefined {
  const cue = cueBefore(speech, from);
  let [digits, longestGroup, to] = ["", 0, from];
  let found: Found<string> | undefined;
  for (let part = digitsAt(speech, to); part && digits.length < 14; part = digitsAt(speech, to)) {
    if (to > from && tokenAt(speech.tokens, to).pause === PAUSE.line) break;
    digits += part.digits;
    longestGroup = Math.max(longestGroup, part.digits.length);
    to = part.to;
    const national = digits.replace(/^(55(?=\d{10})|0)/, "");
    // Unannounced, a row of prices must not pass for a phone.
    const looksDialled = longestGroup >= 4 || to - from >= 8;
    const mobile = national.length === 11 || (national.length === 9 && longestGroup >= 5);
    const hyphenated = speech.transcript[tokenAt(speech.tokens, to - 1).start - 1] === "-";
    if (!WITH_AREA_CODE.test(national) && !LOCAL.test(national)) continue;
    if (cue !== undefined || (looksDialled && (mobile || hyphenated))) {
      found = { value: national, from: cue ?? from, to };
    }
  }
  return found;
}

/** The first phone number said, as digits. */
export function findPhone(speech: Speech): Found<string> | undefined {
  for (let at = 0; at < speech.tokens.length; at++) {
    const isPixKey =
      tokenAt(speech.tokens, at - 1).key === "pix" &&
      tokenAt(speech.tokens, at - 2).key === "chave";
    if (isPixKey || tokenAt(speech.tokens, at).wordClass !== "number") continue;
    const phone = readPhoneAt(speech, at);
    if (phone) return phone;
  }
  return undefined;
}
