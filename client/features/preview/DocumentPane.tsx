import { useEffect, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@/components/IconButton";
import { Loading } from "@/components/Loading";
import { attempt } from "@/components/useAction";
import { COLUMN, RADIUS, SPACE } from "@/constants/theme";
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
  /** Controls above the sheet. */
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
      {children ? <View style={styles.controls}>{children}</View> : null}
      <View style={[styles.sheet, { borderColor: theme.border }]}>
        {html ? <DocumentView html={html} label={label} zoom={zoomed ? ZOOMED : 1} /> : <Loading />}
      </View>
      <View style={[styles.zoom, { backgroundColor: theme.card, borderColor: theme.inputBorder }]}>
        <IconButton
          icon={zoomed ? "zoom-out" : "zoom-in"}
          label={zoomed ? t.preview.zoomOut : t.preview.zoomIn}
          onPress={() => setZoomed(!zoomed)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { ...COLUMN, flex: 1 },
  controls: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.xs },
  sheet: { flex: 1, borderTopWidth: 1 },
  zoom: {
    position: "absolute",
    right: SPACE.md,
    bottom: SPACE.md,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
  },
});
