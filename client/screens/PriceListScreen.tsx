import { Button } from "@/components/Button";
import { Screen } from "@/components/Screen";
import { PriceList } from "@/features/lists/PriceList";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { t } from "@/i18n";

export function PriceListScreen() {
  const { navigate } = useAppNavigation();
  const edit = (priceId: string | null) => navigate("PriceForm", { priceId });
  const add = () => edit(null);
  return (
    <Screen
      title={t.prices.title}
      actions={<Button look="plain" icon="plus" label={t.common.add} onPress={add} />}
    >
      <PriceList
        onPick={({ id }) => edit(id)}
        emptyAction={{ label: t.prices.add, onPress: add }}
      />
    </Screen>
  );
}
