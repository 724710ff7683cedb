import { Chips } from "@/components/Chips";
import { t } from "@/i18n";

// Keyboards hide the superscripts, so the usual units are one tap away.
const USUAL_UNITS = ["un", "m", "m²", "h", "diária"];

export function UnitChips({ value, onChange }: { value: string; onChange(unit: string): void }) {
  return (
    <Chips
      look="bare"
      label={t.fields.usualUnits}
      options={USUAL_UNITS}
      labelOf={String}
      value={value}
      onChange={onChange}
    />
  );
}
