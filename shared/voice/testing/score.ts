import { readFileSync } from "node:fs";
import { fold } from "../../text/fold";
import { sumOfLines } from "../draft/lines";
import { type PlainDraft, plainDraftOf, type PlainRequest } from "../plain-draft";
import type { OpenLine } from "../types";

// corpus/README.md defines the labels and the figures.

interface ExpectedLine extends Omit<OpenLine, "kind" | "unit"> {
  kind: OpenLine["kind"] | null;
  unit: string | string[];
}

export interface Case extends PlainRequest {
  id: string;
  ambiguous?: boolean;
  expected: {
    client: string | null;
    phone?: string;
    address?: string[];
    items: ExpectedLine[];
    discount?: number;
    validityDays?: number;
    paymentTerms?: string[];
    notes?: string[];
  };
}

export function readCases(name: string): Case[] {
  const text = readFileSync(new URL(`../corpus/${name}.jsonl`, import.meta.url), "utf8");
  return text
    .trim()
    .split("\n")
    .map((line) => JSON.parse(line) as Case);
}

const setOf = (text: string) => new Set(text.trim().split(/\s+/));
const TITLES = setOf(
  "seu dona senhor senhora sr sra doutor doutora dr dra pastor padre professor professora d o a",
);
const GLUE = setOf(
  "a o as os de da do das dos d e em na no nas nos com c pra pro para p por x servico",
);
const MEASURES = setOf(`
  mm milimetro milimetros cm centimetro centimetros m metro metros l litro litros kg quilo quilos
  ampere amperes w watt watts v volt volts pol polegada polegadas`);
const NUMBER_WORDS = setOf(`
  zero um uma dois duas tres quatro cinco seis sete oito nove dez onze doze treze catorze quatorze
  quinze dezesseis dezessete dezoito dezenove vinte trinta quarenta cinquenta sessenta setenta
  oitenta noventa cem cento duzentos trezentos quatrocentos quinhentos seiscentos setecentos
  oitocentos novecentos mil meio meia virgula quarto quartos oitavo oitavos`);

const wordsOf = (text: string | null): string[] => fold(text ?? "").match(/[a-z]+|\d+/g) ?? [];
const isNumber = (word: string) => /^\d/.test(word) || NUMBER_WORDS.has(word);
const stemOf = (word: string) =>
  word
    .replace(/(oes|aes)$/, "ao")
    .replace(/s$/, "")
    .slice(0, 4);
const nameOf = (text: string | null) =>
  wordsOf(text)
    .filter((word) => !TITLES.has(word))
    .join(" ");
const contains = (text: string | null, wanted: string[]) =>
  wanted.flatMap(wordsOf).every((word) => wordsOf(text).map(stemOf).includes(stemOf(word)));

/** Sizes must survive and no stray number may join them. Digits are compared; words only counted. */
function sameSizes(got: string, wanted: string): boolean {
  const [a = [], b = []] = [got, wanted].map((text) =>
    wordsOf(text.replace(/\.(?=\d{3})/g, "")).filter(
      (word) => isNumber(word) && !/^(uma?|quartos?)$/.test(word),
    ),
  );
  if ([...a, ...b].every((word) => /^\d/.test(word))) {
    return a.join() === b.join() || (b.length === 0 && a.join() === "1" && /\buma?\b/.test(wanted));
  }
  const fewer = Math.min(a.length, b.length);
  return fewer > 0 && Math.abs(a.length - b.length) <= 2 * fewer;
}

function sameDescription(got: string, wanted: string): boolean {
  const [a = [], b = []] = [got, wanted].map((text) => [
    ...new Set(
      wordsOf(text)
        .filter((word) => !GLUE.has(word) && !MEASURES.has(word) && !isNumber(word))
        .map(stemOf),
    ),
  ]);
  return (
    sameSizes(got, wanted) &&
    2 * a.filter((stem) => b.includes(stem)).length >= 0.75 * (a.length + b.length)
  );
}

function sameLine(got: OpenLine | undefined, wanted: ExpectedLine): boolean {
  return (
    got?.quantity === wanted.quantity &&
    got.unitPrice === wanted.unitPrice &&
    (wanted.kind === null || got.kind === wanted.kind) &&
    [wanted.unit].flat().includes(got.unit) &&
    sameDescription(got.description, wanted.description)
  );
}

function isRight(got: PlainDraft, { transcript, expected: wanted }: Case): boolean {
  const notes = [got.notes, got.schedule, got.warranty].join(" ");
  const prose = wordsOf([got.address, got.paymentTerms, notes].join(" "));
  return [
    nameOf(got.client) === nameOf(wanted.client),
    wanted.phone ? got.phone?.endsWith(wanted.phone) : !got.phone,
    contains(got.address, wanted.address ?? []),
    got.items.length === wanted.items.length,
    wanted.items.every((line, at) => sameLine(got.items[at], line)),
    got.discount === (wanted.discount ?? 0),
    got.validityDays === (wanted.validityDays ?? null),
    wanted.paymentTerms ? contains(got.paymentTerms, wanted.paymentTerms) : !got.paymentTerms,
    contains(notes, wanted.notes ?? []),
    // Copying everything into the notes must not pass.
    prose.length <= wordsOf(transcript).length - 2 * wanted.items.length,
  ].every(Boolean);
}

function totalOf({
  items,
  discount = 0,
}: {
  items: (OpenLine | ExpectedLine)[];
  discount?: number;
}) {
  return Math.max(0, sumOfLines(items.map((line) => ({ ...line, unit: "" }))) - discount);
}

export interface Verdict {
  id: string;
  ready: boolean;
  silent: boolean;
  /** It is complete and right, so that a doubt would be needless. */
  clear: boolean;
  doubted: boolean;
}

export function judge(testCase: Case): Verdict {
  const { id, ambiguous, expected } = testCase;
  const draft = plainDraftOf(testCase);
  if ("reason" in draft) throw new Error(`${id} was refused`);
  const doubted = draft.doubts.length > 0;
  if (ambiguous) return { id, doubted, ready: doubted, silent: !doubted, clear: false };
  const ready = isRight(draft, testCase);
  const complete =
    expected.items.length > 0 && expected.items.every(({ unitPrice }) => unitPrice !== null);
  return {
    id,
    doubted,
    ready,
    silent: !doubted && totalOf(draft) !== totalOf(expected),
    clear: ready && complete,
  };
}
