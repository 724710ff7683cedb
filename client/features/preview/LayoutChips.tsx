import { Chips } from "@/components/Chips";
import { t } from "@/i18n";
import { PDF_LAYOUTS, type PdfLayout } from "@shared/model/user";

interface Props {
  value: PdfLayout;
  onChange(layout: PdfLayout): unknown;
  look?: "labelled" | "bare";
}

export function LayoutChips(props: Props) {
  return (
    <Chips
      {...props}
      label={t.layouts.label}
      options={PDF_LAYOUTS}
      labelOf={(layout) => t.layouts[layout]}
    />
  );
}
