import * as z from "zod";

const required = z.string("is required");
const port = z.coerce.number().int().min(0).max(65_535).default(5000);

export const localSettings = z.object({ PORT: port, DATA_DIR: z.string().default(".data") });

export const productionSettings = z.object({
  DATABASE_URL: required.regex(/^postgres(ql)?:\/\//, "must be a postgres:// address"),
  GOOGLE_CLIENT_IDS: required
    .transform((list) => list.split(/[\s,]+/).filter(Boolean))
    .refine((ids) => ids.length > 0, "must name a client id"),
  PUBLIC_URL: required
    .pipe(z.url({ protocol: /^https?$/, error: "must be an http(s) address" }))
    .transform((address) => new URL(address))
    .refine((url) => url.href === `${url.origin}/`, "must have no path")
    .transform((url) => url.origin),
  HOST: z.string().default("0.0.0.0"),
  PORT: port,
  TRUSTED_PROXIES: z.coerce.number().int().min(0).default(0),
  RATE_LIMIT_FACTOR: z.coerce.number().positive().default(1),
});

/** Names every wrong setting at once. An empty one counts as unset. */
export function readSettings<Schema extends z.ZodType>(schema: Schema): z.output<Schema> {
  const given = Object.fromEntries(Object.entries(process.env).filter(([, value]) => value));
  const { success, data, error } = schema.safeParse(given);
  if (success) return data;
  throw new Error(
    error.issues.map(({ path, message }) => `${path[0]?.toString()}: ${message}`).join("; "),
  );
}
