import { useWatch } from "react-hook-form";

import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { confirm } from "@/components/Dialog";
import { FormField } from "@/components/FormField";
import { IconButton } from "@/components/IconButton";
import { MissingRecord } from "@/components/MissingRecord";
import { Screen } from "@/components/Screen";
import { ScrollBody } from "@/components/ScrollBody";
import type { ScreenProps } from "@/constants/routes";
import { useAccount, usePrice } from "@/data/hooks";
import { KindChips } from "@/features/forms/KindChips";
import { typedPrice } from "@/features/forms/typed";
import { UnitChips } from "@/features/forms/UnitChips";
import { useGuardedForm } from "@/features/forms/useGuardedForm";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { t } from "@/i18n";
import { formatCents } from "@shared/brazil/money";
import type { CatalogItem } from "@shared/model/item";

export function PriceFormScreen({ route }: ScreenProps<"PriceForm">) {
  const price = usePrice(route.params.priceId);
  return price === undefined ? <MissingRecord record={price} /> : <PriceForm price={price} />;
}

function PriceForm({ price }: { price: CatalogItem | null }) {
  const { catalog } = useAccount();
  const { goBack } = useAppNavigation();
  const { form, close } = useGuardedForm(typedPrice, {
    kind: price?.kind ?? "service",
    description: price?.description ?? "",
    unit: price?.unit ?? "un",
    unitPrice: price ? formatCents(price.unitPrice) : "",
  });
  const { control, setValue } = form;
  const [kind, unit] = useWatch({ control, name: ["kind", "unit"] });
  const save = form.handleSubmit((fields) => catalog.save(price?.id ?? null, fields).then(close));

  async function remove(id: string) {
    const wording = { title: t.prices.deleteTitle, message: t.common.cannotUndo };
    if (await confirm(wording, t.common.delete)) await catalog.remove(id).then(close);
  }

  return (
    <Screen
      title={price ? t.prices.edit : t.prices.add}
      onBack={goBack}
      actions={
        price && (
          <IconButton icon="trash-2" label={t.common.delete} onPress={() => remove(price.id)} />
        )
      }
      footer={<Button label={t.common.save} onPress={save} />}
    >
      <ScrollBody>
        <Card>
          <KindChips
            value={kind}
            onChange={(chosen) => setValue("kind", chosen, { shouldDirty: true })}
          />
          <FormField
            control={control}
            name="description"
            keyboard="prose"
            label={t.fields.description}
          />
          <FormField
            control={control}
            name="unitPrice"
            keyboard="decimal"
            label={t.fields.unitPrice}
          />
          <FormField control={control} name="unit" keyboard="code" label={t.fields.unit} />
          <UnitChips
            value={unit}
            onChange={(chosen) => setValue("unit", chosen, { shouldDirty: true })}
          />
        </Card>
      </ScrollBody>
    </Screen>
  );
}
