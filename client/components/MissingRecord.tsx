import type { ReactElement } from "react";

import { useAppNavigation } from "@/hooks/useAppNavigation";
import { t } from "@/i18n";

import { EmptyState } from "./EmptyState";
import { Loading } from "./Loading";
import { Screen } from "./Screen";

/** Stands in for a screen whose record is still being read (undefined) or was deleted (null). */
export function MissingRecord({ record }: { record: null | undefined }): ReactElement {
  const { goBack } = useAppNavigation();
  return (
    <Screen title={record === null ? t.appName : t.common.loading} onBack={goBack}>
      {record === null ? (
        <EmptyState
          icon="trash-2"
          message={t.common.gone}
          action={{ label: t.common.close, onPress: goBack }}
        />
      ) : (
        <Loading />
      )}
    </Screen>
  );
}
