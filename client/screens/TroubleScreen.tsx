import { StyleSheet, View } from "react-native";

import { EmptyState } from "@/components/EmptyState";
import type { Action } from "@/components/useAction";
import { t } from "@/i18n";

export function TroubleScreen({ message, onRetry }: { message: string; onRetry: Action }) {
  return (
    <View role="alert" style={styles.page}>
      <EmptyState
        icon="alert-triangle"
        message={message}
        action={{ label: t.common.retry, onPress: onRetry }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ page: { flex: 1, justifyContent: "center" } });
