import type { PriceListEntry, SavedClient } from "../types";
import { type ClientBook, indexClients } from "./clients";
import { indexPriceList, type PriceList } from "./price-list";

/** The provider's clients and price list, indexed once so that every partial result can be parsed. */
export interface Knowledge {
  readonly clients: ClientBook;
  readonly priceList: PriceList;
}

export function indexKnowledge(saved: {
  clients: readonly SavedClient[];
  catalog: readonly PriceListEntry[];
}): Knowledge {
  return { clients: indexClients(saved.clients), priceList: indexPriceList(saved.catalog) };
}
