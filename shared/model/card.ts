import * as z from "zod";

import { line, name, phone } from "./fields";
import { LIMITS } from "./limits";

export const cardContentSchema = z.object({
  name,
  profession: line(LIMITS.name).default(""),
  city: line(LIMITS.name).default(""),
  whatsapp: phone,
});
export type CardContent = z.infer<typeof cardContentSchema>;

export interface Card extends CardContent {
  ownerUid: string;
  /** The server makes it from the name, once, so a shared link keeps working. Null until then. */
  slug: string | null;
  views: number;
}
