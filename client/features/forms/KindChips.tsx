import { Chips } from "@/components/Chips";
import { t } from "@/i18n";
import { ITEM_KINDS, type ItemKind } from "@shared/model/item";

export function KindChips({
  value,
  onChange,
}: {
  value: ItemKind;
  onChange(kind: ItemKind): void;
}) {
  return (
    <Chips
      look="bare"
      label={t.fields.kind}
      options={ITEM_KINDS}
      labelOf={(kind) => t.kinds[kind]}
      value={value}
      onChange={onChange}
    />
  );
}
