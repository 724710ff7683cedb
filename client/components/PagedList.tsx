import type { ReactElement, ReactNode } from "react";
import { FlatList, StyleSheet, View } from "react-native";

import { COLUMN, SPACE } from "@/constants/theme";

import { Loading } from "./Loading";

interface Props<Item> {
  /** Undefined until the first read is back. */
  items: Item[] | undefined;
  row: (item: Item) => ReactElement;
  header?: ReactNode;
  empty: ReactElement;
  onEndReached: (shown: number) => void;
}

export function PagedList<Item extends { id: string }>(props: Props<Item>) {
  const { items, row, header, empty, onEndReached } = props;
  return (
    <FlatList
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => row(item)}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListEmptyComponent={items ? empty : <Loading />}
      onEndReached={() => onEndReached(items?.length ?? 0)}
      onEndReachedThreshold={0.5}
      initialNumToRender={8}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  // The foot leaves room for the floating button.
  content: { ...COLUMN, paddingHorizontal: SPACE.lg, paddingBottom: 96, gap: SPACE.sm },
  header: { gap: SPACE.sm },
});
