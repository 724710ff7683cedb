import { useEffect, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@/components/IconButton";
import { Loading } from "@/components/Loading";
import { flex, Row } from "@/components/Row";
import { attempt } from "@/components/useAction";
import { COLUMN, SPACE } from "@/constants/theme";
import { useAccount, useAccountState } from "@/data/hooks";
import type { Account } from "@/data/types";
import { useTheme } from "@/hooks/useTheme";
import { t } from "@/i18n";
import { DocumentView } from "@/platform/DocumentView";
import type { PrintableDocument } from "@shared/document/types";

const ZOOMED = 2;

interface Props {
  quoteId: string;
  load(account: Account, quoteId: string): Promise<PrintableDocument>;
  label: string;
  /** Controls beside the zoom button. */
  children?: ReactNode;
}

/** A stored document, kept current, fitted to the width. */
export function DocumentPane({ quoteId, load, label, children }: Props) {
  const theme = useTheme();
  const account = useAccount();
  const versions = useAccountState((state) => state.versions);
  const user = useAccountState((state) => state.user);
  const [html, setHtml] = useState<string>();
  const [zoomed, setZoomed] = useState(false);

  useEffect(() => {
    let wanted = true;
    void attempt(async () => {
      const loaded = await load(account, quoteId);
      if (wanted) setHtml(loaded.html);
    });
    return () => {
      wanted = false;
    };
  }, [account, load, quoteId, versions, user]);

  return (
    <View style={styles.pane}>
      <Row style={styles.controls}>
        <View style={flex.fill}>{children}</View>
        <IconButton
          icon={zoomed ? "zoom-out" : "zoom-in"}
          label={zoomed ? t.preview.zoomOut : t.preview.zoomIn}
          onPress={() => setZoomed(!zoomed)}
        />
      </Row>
      <View style={[styles.sheet, { borderColor: theme.border }]}>
        {html ? <DocumentView html={html} label={label} zoom={zoomed ? ZOOMED : 1} /> : <Loading />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { ...COLUMN, flex: 1 },
  controls: {
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.md,
    paddingBottom: SPACE.xs,
    columnGap: 0,
  },
  sheet: { flex: 1, borderTopWidth: 1 },
});
