import {
  bigint,
  customType,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  timestamp,
  unique,
  uuid,
} from "drizzle-orm/pg-core";

import type { CardContent } from "@shared/model/card";
import type { AuthoredQuote, ClientResponse } from "@shared/model/quote";
import type { Profile } from "@shared/model/user";
import type { PlainType, Records } from "@shared/sync/records";

const bytea = customType<{ data: Buffer; driverData: Uint8Array }>({
  dataType: () => "bytea",
  fromDriver: (bytes) => Buffer.from(bytes),
});
const instant = (name: string) => timestamp(name, { withTimezone: true, precision: 3 }).notNull();
/** The owner's `counter` at the row's last change. */
const changedAt = () => bigint("changed_at", { mode: "number" }).notNull();
const ownerId = () =>
  integer("owner_id")
    .notNull()
    .references(() => users.id, { onDelete: "cascade" });

export const users = pgTable("users", {
  /** Not the uid, so that an account made again after deletion shares nothing with the old one. */
  id: integer("id").primaryKey().generatedAlwaysAsIdentity(),
  uid: text("uid").notNull().unique(),
  /** Null until onboarding is done. */
  profile: jsonb("profile").$type<Profile>(),
  ownerKey: text("owner_key").notNull(),
  nextQuoteNumber: integer("next_quote_number").notNull().default(1),
  /** Raised by every write. The row stays locked until commit, so writes commit in this order. */
  counter: bigint("counter", { mode: "number" }).notNull().default(1),
  createdAt: instant("created_at"),
});

export const sessions = pgTable(
  "sessions",
  {
    tokenHash: text("token_hash").primaryKey(),
    /** Null once the account is deleted, which is how its other phones find out. */
    ownerId: integer("owner_id").references(() => users.id, { onDelete: "set null" }),
  },
  (table) => [index("sessions_owner").on(table.ownerId)],
);

/** The uploads already applied, so that a retry or a straggler changes nothing. */
export const uploads = pgTable(
  "uploads",
  { ownerId: ownerId(), id: uuid("id").notNull() },
  (table) => [primaryKey({ columns: [table.ownerId, table.id] })],
);

/** Clients, price-list entries and receipts. */
export const records = pgTable(
  "records",
  {
    ownerId: ownerId(),
    type: text("type").$type<PlainType>().notNull(),
    id: uuid("id").notNull(),
    /** Null is a tombstone. */
    data: jsonb("data").$type<Records[PlainType]>(),
    changedAt: changedAt(),
  },
  (table) => [
    primaryKey({ columns: [table.ownerId, table.type, table.id] }),
    index("records_changes").on(table.ownerId, table.changedAt),
  ],
);

export const quotes = pgTable(
  "quotes",
  {
    ownerId: ownerId(),
    id: uuid("id").notNull(),
    number: integer("number").notNull(),
    /** Null is a tombstone. */
    authored: jsonb("authored").$type<AuthoredQuote>(),
    /** What the client did with the current token; null until the first view. */
    response: jsonb("response").$type<ClientResponse>(),
    revision: uuid("revision").notNull(),
    changedAt: changedAt(),
  },
  (table) => [
    primaryKey({ columns: [table.ownerId, table.id] }),
    unique("quotes_number").on(table.ownerId, table.number),
    index("quotes_changes").on(table.ownerId, table.changedAt),
  ],
);
export type QuoteRow = typeof quotes.$inferSelect;

/** Every public token that a quote has had. All but its current one are retired. */
export const links = pgTable(
  "links",
  { token: text("token").primaryKey(), ownerId: ownerId(), quoteId: uuid("quote_id").notNull() },
  (table) => [index("links_owner").on(table.ownerId)],
);

export const media = pgTable(
  "media",
  { ownerId: ownerId(), path: text("path").notNull(), png: bytea("png").notNull() },
  (table) => [primaryKey({ columns: [table.ownerId, table.path] })],
);

export const cards = pgTable("cards", {
  ownerId: ownerId().primaryKey(),
  slug: text("slug").notNull().unique(),
  /** Null after deletion. The slug stays reserved, so an old link never shows a stranger. */
  content: jsonb("content").$type<CardContent>(),
  views: integer("views").notNull().default(0),
});

/** The visits of the last 24 hours. A visitor is a random cookie, never an address. */
export const cardVisits = pgTable(
  "card_visits",
  { ownerId: ownerId(), visitor: uuid("visitor").notNull(), countedAt: instant("counted_at") },
  (table) => [primaryKey({ columns: [table.ownerId, table.visitor] })],
);
