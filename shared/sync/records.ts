import type { Card } from "../model/card";
import type { Client } from "../model/client";
import type { CatalogItem } from "../model/item";
import type { Quote } from "../model/quote";
import type { Receipt } from "../model/receipt";
import type { User } from "../model/user";

export interface RevisedQuote extends Quote {
  /** The id of the upload that last changed the content or the sending. */
  revision: string;
}

/** Every record that travels between a phone and the server, by its type. */
export interface Records {
  profile: User;
  card: Card;
  client: Client;
  catalogItem: CatalogItem;
  receipt: Receipt;
  quote: RevisedQuote;
}

/** The API's folder for each type of which an account has many. Also its key in a sync page. */
export const COLLECTIONS = {
  client: "clients",
  catalogItem: "catalogItems",
  receipt: "receipts",
  quote: "quotes",
} as const;
export type CollectionType = keyof typeof COLLECTIONS;

/** The types for which the last upload to arrive wins. */
export type PlainType = Exclude<CollectionType, "quote">;
