import { formatCnpj } from "@brazilian-utils/brazilian-utils/format-cnpj";
import { formatCpf } from "@brazilian-utils/brazilian-utils/format-cpf";
import { isValidCnpj } from "@brazilian-utils/brazilian-utils/is-valid-cnpj";
import { isValidCpf } from "@brazilian-utils/brazilian-utils/is-valid-cpf";

const CPF_LENGTH = 11;
// CNPJs may hold letters since July 2026.
const WITH_LETTERS = { version: 2 } as const;

const unmasked = (typed: string) =>
  typed
    .normalize("NFKC")
    .replace(/[\s./\-\u2010-\u2015]/g, "")
    .toUpperCase();

export function readCpf(typed: string): string | null {
  const cpf = unmasked(typed);
  return isValidCpf(cpf) ? cpf : null;
}

export function readCnpj(typed: string): string | null {
  const cnpj = unmasked(typed);
  return isValidCnpj(cnpj, WITH_LETTERS) ? cnpj : null;
}

/** A valid CPF or CNPJ without its mask, or null. */
export function readTaxId(typed: string): string | null {
  return readCpf(typed) ?? readCnpj(typed);
}

export function taxIdKind(taxId: string): "CPF" | "CNPJ" {
  return unmasked(taxId).length === CPF_LENGTH ? "CPF" : "CNPJ";
}

export function formatTaxId(taxId: string): string {
  return taxIdKind(taxId) === "CPF" ? formatCpf(taxId) : formatCnpj(taxId, WITH_LETTERS);
}
