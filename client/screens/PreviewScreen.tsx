import { Button } from "@/components/Button";
import { IconButton } from "@/components/IconButton";
import { MissingRecord } from "@/components/MissingRecord";
import { Screen } from "@/components/Screen";
import type { ScreenProps } from "@/constants/routes";
import { useAccount, useQuote, useUser } from "@/data/hooks";
import { DocumentPane } from "@/features/preview/DocumentPane";
import { LayoutChips } from "@/features/preview/LayoutChips";
import { loadQuoteDocument } from "@/features/preview/load-document";
import { useShowQuote } from "@/features/quote/useShowQuote";
import { t } from "@/i18n";
import { printPdf } from "@/platform/print";

export function PreviewScreen({ route, navigation }: ScreenProps<"Preview">) {
  const { quoteId } = route.params;
  const account = useAccount();
  const { pdfLayout } = useUser();
  const quote = useQuote(quoteId);
  const { showAndSend } = useShowQuote();
  if (!quote) return <MissingRecord record={quote} />;

  const print = async () => printPdf(await loadQuoteDocument(account, quoteId));
  return (
    <Screen
      title={t.preview.title}
      onBack={navigation.goBack}
      actions={<IconButton icon="printer" label={t.preview.print} onPress={print} />}
      footer={<Button icon="share-2" label={t.preview.share} onPress={() => showAndSend(quote)} />}
    >
      <DocumentPane quoteId={quoteId} load={loadQuoteDocument} label={t.preview.title}>
        {/* A sent quote keeps the look that the client saw. */}
        {quote.issuer === null && (
          <LayoutChips
            look="bare"
            value={pdfLayout}
            onChange={(layout) => account.saveProfile({ pdfLayout: layout })}
          />
        )}
      </DocumentPane>
    </Screen>
  );
}
