import * as z from "zod";

import { email, id, line, name, orNull, phone, prose, timestamp } from "./fields";
import { LIMITS } from "./limits";

export const clientSnapshotSchema = z.object({
  name,
  phone: orNull(phone),
  email: orNull(email),
  address: orNull(line(LIMITS.address)),
});
export type ClientSnapshot = z.infer<typeof clientSnapshotSchema>;

export const clientSchema = clientSnapshotSchema.extend({
  id,
  notes: orNull(prose(LIMITS.notes)),
  createdAt: timestamp,
  updatedAt: timestamp,
});
export type Client = z.infer<typeof clientSchema>;
