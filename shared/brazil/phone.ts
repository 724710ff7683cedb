import { parsePhoneNumberFromString } from "libphonenumber-js/max";

/** A valid phone in E.164, or null. Without a country code it is taken as Brazilian. */
export function readPhone(typed: string): string | null {
  const phone = parsePhoneNumberFromString(typed, "BR");
  return phone?.isValid() ? phone.number : null;
}

/** "(11) 98765-4321"; a foreign number keeps its country code. */
export function formatPhone(e164: string): string {
  const phone = parsePhoneNumberFromString(e164, "BR");
  if (!phone) return e164;
  return phone.country === "BR" ? phone.formatNational() : phone.formatInternational();
}

/** Opens a chat with the number or, with none, lets the user pick one. */
export function whatsappLink(e164: string | null, message?: string): string {
  const chat = `https://wa.me/${e164?.replace(/\D/g, "") ?? ""}`;
  return message ? `${chat}?text=${encodeURIComponent(message)}` : chat;
}
