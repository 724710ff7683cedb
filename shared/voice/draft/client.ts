import { LIMITS } from "../../model/limits";
import type { Contact } from "../contact";
import type { Found } from "../contact/phone";
import { type ClientBook, findClients } from "../knowledge/clients";
import { spanOf, type Token } from "../tokens/token";
import type { Doubt, Heard, VoiceDraft } from "../types";

const MOST_CANDIDATES = 5;

/** The client's fields, with the saved name where the words mean just one saved client. */
export function settleClient(
  tokens: readonly Token[],
  contact: Contact,
  book: ClientBook,
): Pick<VoiceDraft, "client" | "phone" | "address" | "doubts"> {
  const heard = (found: Found<string> | undefined, limit: number): Heard<string> | null =>
    found ? { value: found.value.slice(0, limit), span: spanOf(tokens, found) } : null;
  const phone = heard(contact.phone, LIMITS.name);
  const address = heard(contact.address, LIMITS.address);
  const name = heard(contact.name, LIMITS.name);
  if (!name) return { client: null, phone, address, doubts: [] };

  const { span } = name;
  const candidates = findClients(book, name.value).slice(0, MOST_CANDIDATES);
  const saved = candidates.length === 1 ? candidates[0] : undefined;
  const doubts: Doubt[] = candidates.length > 1 ? [{ type: "whichClient", span, candidates }] : [];
  return {
    client: { value: { name: saved?.name ?? name.value, savedId: saved?.id ?? null }, span },
    phone,
    address,
    doubts,
  };
}
