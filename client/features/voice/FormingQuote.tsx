import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { t } from "@/i18n";

import type { Draft } from "../editor/draft";
import { LineSummary } from "../editor/LineSummary";
import { draftTotals } from "../editor/read-draft";
import { AmountRow } from "../quote/AmountRow";

/** The lines and the total, as they take shape under the transcript. */
export function FormingQuote({ draft }: { draft: Draft }) {
  const { discount, total } = draftTotals(draft);
  if (draft.lines.length === 0 && !draft.fields.name) return null;
  return (
    <Card role="group" aria-label={t.voice.forming}>
      {draft.fields.name ? (
        <AppText type="label" tone="primary">
          {`${t.editor.client}: ${draft.fields.name}`}
        </AppText>
      ) : null}
      {draft.lines.map((line) => (
        <LineSummary key={line.key} line={line} />
      ))}
      {discount > 0 && <AmountRow label={t.editor.discount} cents={discount} deducted />}
      <AmountRow label={t.editor.total} cents={total} final />
    </Card>
  );
}
