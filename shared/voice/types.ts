import type { ItemKind } from "../model/item";

/** Offsets into the transcript as it was given; `end` is exclusive. */
export interface Span {
  start: number;
  end: number;
}

/** A value, with the words that it came from. */
export interface Heard<T> {
  value: T;
  span: Span;
}

export interface SavedClient {
  id: string;
  name: string;
}

export interface PriceListEntry {
  id: string;
  kind: ItemKind;
  description: string;
  unit: string;
  unitPrice: number;
}

export interface LineValues {
  description: string;
  quantity: number;
  unit: string;
  /** Cents; `null` when no price was said and the price list has none. */
  unitPrice: number | null;
}

/** A line that is already in the editor when the provider speaks again. */
export interface OpenLine extends LineValues {
  kind: ItemKind;
}

export interface VoiceLine extends OpenLine {
  priceFromList: boolean;
  span: Span;
}

/** The discount as it was said. `value` is in cents, except for `percent` (10 means 10%). */
export interface DiscountRule {
  type: "amount" | "percent" | "closeAt";
  value: number;
}

/** A question for the provider. `line` is an index into the draft's `lines`. */
export type Doubt =
  /** An unmarked price after a quantity. The line holds the likelier of the two readings. */
  | {
      type: "eachOrTotal";
      span: Span;
      line: number;
      spokenPrice: number;
      spokenQuantity: number;
      each: LineValues;
      total: LineValues;
    }
  /** The words can be read in more than one way. The line holds the first reading. */
  | { type: "lineReading"; span: Span; line: number; readings: LineValues[] }
  /** The provider added the lines up, and got another sum than ours. Both are in cents. */
  | { type: "spokenSum"; span: Span; spoken: number; computed: number }
  /** The name fits several saved clients. The draft holds the name as it was said. */
  | { type: "whichClient"; span: Span; candidates: SavedClient[] }
  /** Words that may change the total, with no reading to offer: the provider must look. */
  | { type: "unclear"; span: Span };

export interface VoiceDraft {
  client: Heard<{ name: string; savedId: string | null }> | null;
  /** Digits only, with the area code if one was said. */
  phone: Heard<string> | null;
  address: Heard<string> | null;
  lines: VoiceLine[];
  /** Cents: `discountRule` worked out on the lines as they stand. */
  discount: Heard<number> | null;
  discountRule: DiscountRule | null;
  validityDays: Heard<number> | null;
  paymentTerms: Heard<string> | null;
  schedule: Heard<string> | null;
  warranty: Heard<string> | null;
  /** What was said as a note. */
  notes: Heard<string> | null;
  /** Words that could not be placed, in the order said. */
  leftovers: Heard<string>[];
  doubts: Doubt[];
}

/**
 * What a further dictation does to an open draft: `lines` are the added ones, and a field is `null`
 * unless it was said. In `changes` and `removals`, `line` is an index into the open lines.
 */
export interface Amendment extends VoiceDraft {
  changes: { line: number; patch: Partial<LineValues>; span: Span }[];
  removals: { line: number; span: Span }[];
}

export interface Refusal {
  ok: false;
  reason: "too-long";
}

export type DictationResult = { ok: true; draft: VoiceDraft } | Refusal;
export type AmendmentResult = { ok: true; amendment: Amendment } | Refusal;
