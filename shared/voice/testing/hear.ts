import {
  indexKnowledge,
  type OpenLine,
  parseAmendment,
  parseDictation,
  type PriceListEntry,
} from "..";

export const nothingSaved = indexKnowledge({ clients: [], catalog: [] });

type Row = [PriceListEntry["kind"], description: string, unit: string, unitPrice: number];

export function knowing({ clients = [], catalog = [] }: { clients?: string[]; catalog?: Row[] }) {
  return indexKnowledge({
    clients: clients.map((name) => ({ id: `id of ${name}`, name })),
    catalog: catalog.map(([kind, description, unit, unitPrice]) => ({
      id: description,
      kind,
      description,
      unit,
      unitPrice,
    })),
  });
}

export function hear(transcript: string, knowledge = nothingSaved) {
  const result = parseDictation(transcript, knowledge);
  if (!result.ok) throw new Error(result.reason);
  return result.draft;
}

export function hearMore(transcript: string, openLines: OpenLine[], knowledge = nothingSaved) {
  const result = parseAmendment(transcript, knowledge, openLines);
  if (!result.ok) throw new Error(result.reason);
  return result.amendment;
}

/** "Troca de tomada: 3 un x 30", with the price in reais. */
export function show({ description, quantity, unit, unitPrice }: Omit<OpenLine, "kind">): string {
  return `${description}: ${quantity} ${unit} x ${unitPrice === null ? "?" : unitPrice / 100}`;
}

export const linesOf = (transcript: string, knowledge = nothingSaved): string =>
  hear(transcript, knowledge).lines.map(show).join("; ");
