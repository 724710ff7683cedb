import { Button } from "@/components/Button";
import { Screen } from "@/components/Screen";
import { ClientList } from "@/features/lists/ClientList";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { t } from "@/i18n";

export function ClientsScreen() {
  const { navigate } = useAppNavigation();
  const add = () => navigate("ClientForm", { clientId: null });
  return (
    <Screen
      title={t.tabs.Clients}
      actions={<Button look="plain" icon="plus" label={t.common.add} onPress={add} />}
    >
      <ClientList
        onPick={({ id }) => navigate("Client", { clientId: id })}
        emptyAction={{ label: t.clients.add, onPress: add }}
      />
    </Screen>
  );
}
