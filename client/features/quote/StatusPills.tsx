import { Pill } from "@/components/Pill";
import type { Tint } from "@/constants/theme";
import type { QuoteSummary } from "@/data/types";
import { t } from "@/i18n";
import type { QuoteStatus } from "@shared/model/quote";

export const STATUS_TINTS: Record<QuoteStatus, Tint> = {
  draft: "neutral",
  sent: "info",
  viewed: "violet",
  approved: "success",
  rejected: "error",
};

export function StatusPills({ quote }: { quote: Pick<QuoteSummary, "status" | "paid" | "sync"> }) {
  return (
    <>
      <Pill tint={STATUS_TINTS[quote.status]} label={t.statuses[quote.status]} />
      {quote.paid && <Pill tint="success" icon="check" label={t.statuses.paid} />}
      {quote.sync === "pending" && <Pill tint="warning" icon="cloud-off" label={t.sync.pending} />}
      {quote.sync === "refused" && <Pill tint="error" icon="alert-circle" label={t.sync.refused} />}
    </>
  );
}
