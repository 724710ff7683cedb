import { generatePixPayload } from "@brazilian-utils/brazilian-utils/generate-pix-payload";
import { getPixKeyInfo } from "@brazilian-utils/brazilian-utils/get-pix-key-info";

import { formatPhone, readPhone } from "./phone";
import { formatTaxId, readCnpj, readCpf } from "./tax-id";

export const PIX_KEY_TYPES = ["cpf", "cnpj", "email", "phone", "random"] as const;
export type PixKeyType = (typeof PIX_KEY_TYPES)[number];

function canonical(key: string | null, type: "email" | "phone" | "evp"): string | null {
  const info = key === null ? null : getPixKeyInfo(key);
  return info?.type === type ? info.value : null;
}

// Eleven digits can be both a CPF and a mobile number, so the provider's choice of type decides.
const KEY_READERS: Record<PixKeyType, (typed: string) => string | null> = {
  cpf: readCpf,
  cnpj: readCnpj,
  email: (typed) => canonical(typed.trim(), "email"),
  phone: (typed) => canonical(readPhone(typed), "phone"),
  random: (typed) => canonical(typed.replace(/\s/g, ""), "evp"),
};

/** The key as banks register it, or null if it is no key of that type. */
export function readPixKey(type: PixKeyType, typed: string): string | null {
  return KEY_READERS[type](typed);
}

export function formatPixKey(type: PixKeyType, key: string): string {
  if (type === "cpf" || type === "cnpj") return formatTaxId(key);
  return type === "phone" ? formatPhone(key) : key;
}

// Some banks refuse anything but letters, digits and spaces in the name and the city.
const plain = (text: string) =>
  text
    .normalize("NFD")
    .replace(/[^A-Za-z0-9 ]/g, "")
    .replace(/ +/g, " ")
    .trim();

interface PixCharge {
  key: string;
  name: string;
  city: string;
  cents?: number;
}

/** A static "copia e cola" code, or null for an amount of zero. */
export function pixPayload({ key, name, city, cents }: PixCharge): string | null {
  return generatePixPayload({
    key,
    // The format requires both, though the payer's bank shows the key holder's own details.
    merchantName: plain(name) || "Recebedor",
    merchantCity: plain(city) || "Brasil",
    amount: cents === undefined ? undefined : cents / 100,
  });
}
