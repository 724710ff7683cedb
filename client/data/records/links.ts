import type { LinkSettings } from "@shared/sync/replies";

export function pageLinks({ publicUrl, ownerKey }: LinkSettings, apiUrl: string) {
  const origin = (publicUrl ?? apiUrl).replace(/\/+$/, "");
  return {
    card: (slug: string) => `${origin}/c/${slug}`,
    quote(token: string) {
      const forClient = `${origin}/q/${token}`;
      return { forClient, forOwner: `${forClient}?owner=${ownerKey}` };
    },
  };
}
