import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/Button";
import { Chips } from "@/components/Chips";
import { EmptyState } from "@/components/EmptyState";
import { PagedList } from "@/components/PagedList";
import { Screen } from "@/components/Screen";
import { SearchBox } from "@/components/SearchBox";
import { COLUMN, SPACE } from "@/constants/theme";
import { useQuotes } from "@/data/hooks";
import type { QuoteFilter } from "@/data/types";
import { AlertBanners } from "@/features/alerts/AlertBanners";
import { SyncBanners, SyncSpinner } from "@/features/alerts/SyncBanners";
import { UnsavedBanners } from "@/features/alerts/UnsavedBanners";
import { useOpenEditor } from "@/features/editor/useOpenEditor";
import { QuoteRow } from "@/features/lists/QuoteRow";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { usePageLimit } from "@/hooks/usePageLimit";
import { t } from "@/i18n";
import { QUOTE_STATUSES } from "@shared/model/quote";

const FILTERS: QuoteFilter[] = ["all", ...QUOTE_STATUSES, "paid"];

const BANNERS = (
  <>
    <UnsavedBanners />
    <SyncBanners />
    <AlertBanners />
  </>
);

export function QuotesScreen() {
  const navigation = useAppNavigation();
  const openEditor = useOpenEditor();
  const [filter, setFilter] = useState<QuoteFilter>("all");
  const [search, setSearch] = useState("");
  const { limit, showMore } = usePageLimit(`${filter} ${search}`);
  const quotes = useQuotes({ filter, search, limit });
  const narrowed = filter !== "all" || search !== "";

  return (
    <Screen
      title={t.tabs.Quotes}
      actions={
        <>
          <SyncSpinner />
          <Button
            look="plain"
            icon="plus"
            label={t.quotes.newQuote}
            onPress={() => openEditor.newQuote()}
          />
        </>
      }
    >
      <PagedList
        items={quotes}
        row={(quote) => <QuoteRow {...quote} />}
        onEndReached={showMore}
        header={
          <>
            {BANNERS}
            <SearchBox label={t.quotes.search} value={search} onChange={setSearch} />
            <Chips
              look="scrolling"
              label={t.quotes.filter}
              options={FILTERS}
              labelOf={(option) => t.statuses[option]}
              value={filter}
              onChange={setFilter}
            />
          </>
        }
        empty={
          narrowed ? (
            <EmptyState icon="search" message={t.common.noResults} />
          ) : (
            <EmptyState icon="file-text" message={t.quotes.empty} />
          )
        }
      />
      <View style={styles.floating}>
        <View style={styles.column}>
          <Button
            icon="mic"
            label={t.quotes.voiceQuote}
            onPress={() => navigation.navigate("Voice")}
            style={styles.mic}
          />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  floating: { position: "absolute", left: 0, right: 0, bottom: 0, pointerEvents: "box-none" },
  column: { ...COLUMN, alignItems: "flex-end", padding: SPACE.lg, pointerEvents: "box-none" },
  mic: {
    minHeight: 56,
    paddingHorizontal: SPACE.xl,
    boxShadow: "0 4px 12px rgba(15, 23, 42, 0.25)",
  },
});
