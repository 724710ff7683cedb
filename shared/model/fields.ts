import * as z from "zod";

import { readPhone } from "../brazil/phone";
import { toThousandths } from "../brazil/quantity";
import { cleanLine, cleanProse } from "../text/clean";
import { LIMITS } from "./limits";

export const line = (max: number) => z.string().overwrite(cleanLine).max(max);
export const prose = (max: number) => z.string().overwrite(cleanProse).max(max);
export const orNull = <Schema extends z.ZodType>(schema: Schema) => schema.nullable().default(null);

export const id = z.uuid();
export const timestamp = z.iso.datetime();
export const name = line(LIMITS.name).min(1);
export const email = z.email().max(LIMITS.email);
export const phone = z
  .string()
  .refine((text) => readPhone(text) === text, "must be a valid phone number in E.164");
export const cents = z.int().min(0).lt(LIMITS.cents);
export const days = z.int().min(1).max(LIMITS.days);
export const quantity = z
  .number()
  .positive()
  .lt(LIMITS.quantity)
  .refine((value) => toThousandths(value) / 1000 === value, "must have at most 3 decimal places");

/** Where the API serves an image, such as /media/logo/<sha256>. */
export const mediaPath = z.string().regex(/^\/media(\/[\w-]{1,64}){2,3}$/);
