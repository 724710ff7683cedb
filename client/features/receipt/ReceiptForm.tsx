import { useRef } from "react";
import { useWatch } from "react-hook-form";
import * as z from "zod";

import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { FormField } from "@/components/FormField";
import { Screen } from "@/components/Screen";
import { ScrollBody } from "@/components/ScrollBody";
import { SignaturePad, type SignatureHandle } from "@/components/SignaturePad";
import { toast } from "@/components/Toast";
import { useAccount, useUser } from "@/data/hooks";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { t } from "@/i18n";
import { amountInWords } from "@shared/brazil/amount-in-words";
import { dayInBrasilia, formatDay } from "@shared/brazil/calendar";
import { formatCents } from "@shared/brazil/money";
import { LIMITS } from "@shared/model/limits";
import type { Quote } from "@shared/model/quote";
import type { ReceiptContent } from "@shared/model/receipt";

import { typedDay, typedLine, typedMoney, typedProse } from "../forms/typed";
import { useGuardedForm } from "../forms/useGuardedForm";

const receiptForm = z.object({
  payerName: typedLine(LIMITS.name, t.invalid.required),
  amount: typedMoney.refine((cents) => cents > 0, t.invalid.moneyZero),
  description: typedProse(LIMITS.description, t.invalid.required),
  city: typedLine(LIMITS.name),
  date: typedDay,
});

function prefilled(quote: Quote, city: string): ReceiptContent {
  const listed = quote.items.map((item) => item.description).join(", ");
  return {
    payerName: quote.clientSnapshot.name,
    amount: quote.total,
    description:
      listed.length > LIMITS.description ? `${listed.slice(0, LIMITS.description - 1)}…` : listed,
    city,
    date: dayInBrasilia(quote.paidAt ?? new Date()),
  };
}

interface Props {
  quote: Quote;
  /** The receipt being redone. */
  previous: ReceiptContent | null;
  onIssued(): void;
}

export function ReceiptForm({ quote, previous, onIssued }: Props) {
  const { receipts } = useAccount();
  const { goBack } = useAppNavigation();
  const { city } = useUser();
  const pad = useRef<SignatureHandle>(null);
  const initial = previous ?? prefilled(quote, city);
  const { form } = useGuardedForm(receiptForm, {
    payerName: initial.payerName,
    amount: formatCents(initial.amount),
    description: initial.description,
    city: initial.city,
    date: formatDay(initial.date),
  });
  const { control } = form;
  const cents = typedMoney.safeParse(useWatch({ control, name: "amount" })).data;

  async function issue(content: ReceiptContent) {
    const signature = await pad.current?.capture();
    // The pad shows the error too, but may be scrolled out of sight.
    if (!signature) return toast(t.receipt.signatureMissing);
    await receipts.issue(quote.id, content, signature);
    onIssued();
  }

  return (
    <Screen
      title={t.receipt.title}
      onBack={goBack}
      footer={
        <Button
          icon="share-2"
          label={t.receipt.generate}
          onPress={() => form.handleSubmit(issue)()}
        />
      }
    >
      <ScrollBody>
        <Card>
          <FormField control={control} name="payerName" keyboard="name" label={t.receipt.payer} />
          <FormField
            control={control}
            name="amount"
            keyboard="decimal"
            label={t.receipt.amount}
            hint={cents ? amountInWords(cents) : undefined}
          />
          <FormField
            control={control}
            name="description"
            keyboard="prose"
            label={t.receipt.description}
          />
          <FormField control={control} name="city" keyboard="name" label={t.fields.city} />
          <FormField control={control} name="date" keyboard="code" label={t.receipt.date} />
          <SignaturePad ref={pad} />
        </Card>
      </ScrollBody>
    </Screen>
  );
}
