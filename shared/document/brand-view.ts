import { formatPhone } from "../brazil/phone";
import { formatTaxId, taxIdKind } from "../brazil/tax-id";
import type { Issuer } from "../model/user";
import { remember } from "./remember";

/** The business, as every document and public page shows it. */
export interface BrandView {
  name: string;
  monogram: string;
  /** "Eletricista · São Paulo" */
  tagline: string;
  /** The phone and the CPF or CNPJ, where there are any. */
  details: string[];
  colorHex: string;
}

const MINOR_WORDS = /^(d[aeo]s?|e|em|ltda|me|mei)$/i;

/** "SE" for "Silva Elétrica e Reformas". */
export function monogramOf(name: string): string {
  const words = name.replace(/['’]/g, "").match(/[\p{L}\p{N}]+/gu) ?? [];
  const major = words.filter((word) => !MINOR_WORDS.test(word));
  const initials = (major.length > 0 ? major : words).slice(0, 2).map(([initial]) => initial);
  return initials.join("").toUpperCase();
}

export const present = (...texts: (string | null | false)[]) =>
  texts.filter((text): text is string => Boolean(text));

/** Parsing a phone number costs more than the rest of a page. */
export const phoneText = remember(2_000, formatPhone);

/** "CPF 123.456.789-09" */
export const taxIdText = (taxId: string | null) =>
  taxId && `${taxIdKind(taxId)} ${formatTaxId(taxId)}`;

export function brandView(
  issuer: Pick<
    Issuer,
    "businessName" | "profession" | "city" | "whatsapp" | "document" | "colorHex"
  >,
): BrandView {
  const { businessName, profession, city, whatsapp, document, colorHex } = issuer;
  return {
    name: businessName,
    monogram: monogramOf(businessName),
    tagline: present(profession, city).join(" · "),
    details: present(whatsapp && phoneText(whatsapp), taxIdText(document)),
    colorHex,
  };
}
