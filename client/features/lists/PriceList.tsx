import type { BannerAction } from "@/components/Banner";
import { ListRow } from "@/components/ListRow";
import { usePrices } from "@/data/hooks";
import { t } from "@/i18n";
import { formatBrl } from "@shared/brazil/money";
import type { CatalogItem } from "@shared/model/item";

import { SearchedList, useSearch } from "./SearchedList";

interface Props {
  onPick(price: CatalogItem): void;
  emptyAction?: BannerAction;
}

export function PriceList({ onPick, emptyAction }: Props) {
  const search = useSearch();
  const prices = usePrices(search.text, search.limit);
  return (
    <SearchedList
      search={search}
      searchLabel={t.prices.search}
      items={prices}
      empty={{ icon: "tag", message: t.prices.empty, action: emptyAction }}
      row={(price) => (
        <ListRow
          title={price.description}
          subtitle={`${t.kinds[price.kind]} · ${price.unit}`}
          value={formatBrl(price.unitPrice)}
          onPress={() => onPick(price)}
        />
      )}
    />
  );
}
