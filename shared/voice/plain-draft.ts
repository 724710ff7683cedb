import { indexKnowledge } from "./knowledge";
import { parseDictation } from "./parse";
import type { Doubt, Refusal, OpenLine, PriceListEntry } from "./types";

export interface PlainRequest {
  transcript: string;
  clients?: string[];
  catalog?: Omit<PriceListEntry, "id">[];
}

/** A draft with no spans and no ids, as the command line prints it and the corpus labels it. */
export interface PlainDraft {
  client: string | null;
  phone: string | null;
  address: string | null;
  items: OpenLine[];
  discount: number;
  validityDays: number | null;
  paymentTerms: string;
  schedule: string;
  warranty: string;
  /** The notes, and then the leftovers. */
  notes: string;
  doubts: Doubt[];
}

export function plainDraftOf({
  transcript,
  clients = [],
  catalog = [],
}: PlainRequest): PlainDraft | Refusal {
  const knowledge = indexKnowledge({
    clients: clients.map((name, at) => ({ id: String(at), name })),
    catalog: catalog.map((entry, at) => ({ id: String(at), ...entry })),
  });
  const result = parseDictation(transcript, knowledge);
  if (!result.ok) return result;
  const { draft } = result;
  return {
    client: draft.client?.value.name ?? null,
    phone: draft.phone?.value ?? null,
    address: draft.address?.value ?? null,
    items: draft.lines.map(({ kind, description, quantity, unit, unitPrice }): OpenLine => ({
      kind,
      description,
      quantity,
      unit,
      unitPrice,
    })),
    discount: draft.discount?.value ?? 0,
    validityDays: draft.validityDays?.value ?? null,
    paymentTerms: draft.paymentTerms?.value ?? "",
    schedule: draft.schedule?.value ?? "",
    warranty: draft.warranty?.value ?? "",
    notes: [draft.notes ?? [], draft.leftovers]
      .flat()
      .map(({ value }) => value)
      .join("\n"),
    doubts: draft.doubts,
  };
}
