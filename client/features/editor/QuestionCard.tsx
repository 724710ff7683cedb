import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { useAccount } from "@/data/hooks";
import { t } from "@/i18n";
import { formatBrl } from "@shared/brazil/money";
import { formatQuantity } from "@shared/brazil/quantity";
import { lineTotal } from "@shared/quote/totals";
import type { LineValues } from "@shared/voice/types";

import { lineText, type Question } from "./draft";
import { changeLine, chooseClient, dismissQuestion, type Edit } from "./edits";
import { HeardWords } from "./HeardWords";
import { draftTotals } from "./read-draft";
import { useDraft, useEdit } from "./useDraft";

interface Answer {
  label: string;
  /** With neither, the draft is right as it stands. */
  edit?: Edit;
  clientId?: string;
}

const totalOf = ({ quantity, unitPrice }: LineValues) =>
  formatBrl(lineTotal({ quantity, unitPrice: unitPrice ?? 0 }));

function spelledOut(reading: LineValues): string {
  const price = reading.unitPrice === null ? t.editor.noPrice : formatBrl(reading.unitPrice);
  return `${reading.description}: ${formatQuantity(reading.quantity)} ${reading.unit} × ${price}`;
}

function phrase(question: Question, subtotal: number): { asks: string; answers: Answer[] } {
  switch (question.type) {
    case "eachOrTotal": {
      const { lineKey, each, total } = question;
      const price = formatBrl(question.spokenPrice);
      return {
        asks: t.review.eachOrTotal(price, formatQuantity(question.spokenQuantity)),
        answers: [
          { label: t.review.each(price, totalOf(each)), edit: changeLine(lineKey, lineText(each)) },
          { label: t.review.inAll(price), edit: changeLine(lineKey, lineText(total)) },
        ],
      };
    }
    case "lineReading":
      return {
        asks: t.review.whichReading,
        answers: question.readings.map((reading) => ({
          label: spelledOut(reading),
          edit: changeLine(question.lineKey, lineText(reading)),
        })),
      };
    case "spokenSum": {
      const spoken = formatBrl(question.spoken);
      const close: Answer = {
        label: t.review.closeAt(spoken),
        edit: (draft) => ({ ...draft, closeAt: question.spoken }),
      };
      return {
        asks: t.review.spokenSum(spoken, formatBrl(subtotal)),
        answers: [
          { label: t.review.keepSum(formatBrl(subtotal)) },
          ...(question.spoken < subtotal ? [close] : []),
        ],
      };
    }
    case "whichClient":
      return {
        asks: t.review.whichClient,
        answers: [
          ...question.candidates.map(({ id, name }) => ({ label: name, clientId: id })),
          { label: t.review.newClient },
        ],
      };
    case "unclear":
      return { asks: t.review.unclear, answers: [{ label: t.review.checked }] };
  }
}

export function QuestionCard({ draftKey, question }: { draftKey: string; question: Question }) {
  const { clients } = useAccount();
  const edit = useEdit(draftKey);
  const subtotal = useDraft(draftKey, (draft) => draftTotals(draft).subtotal);
  const { asks, answers } = phrase(question, subtotal);

  async function give(answer: Answer) {
    const client = answer.clientId ? await clients.get(answer.clientId) : null;
    const settle = client ? chooseClient(client) : answer.edit;
    edit((draft) => dismissQuestion(question.key)(settle?.(draft) ?? draft));
  }

  return (
    <Card tint="warning" role="group" aria-label={asks}>
      <AppText type="strong">{asks}</AppText>
      <HeardWords words={question.heard} />
      {answers.map((answer, index) => (
        <Button key={index} look="outlined" label={answer.label} onPress={() => give(answer)} />
      ))}
    </Card>
  );
}
