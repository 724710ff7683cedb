import { Card } from "@/components/Card";
import { Chips } from "@/components/Chips";
import { confirm } from "@/components/Dialog";
import { Menu } from "@/components/Menu";
import { Screen } from "@/components/Screen";
import { ScrollBody } from "@/components/ScrollBody";
import { toast } from "@/components/Toast";
import { useAccount, useUser } from "@/data/hooks";
import { deleteAccount, signOut } from "@/data/session";
import { RemindersOffBanner } from "@/features/alerts/AlertBanners";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { t } from "@/i18n";

const REMINDER_DELAYS = [1, 2, 3, 5, 7, 15];

async function confirmDeletion() {
  const wording = { title: t.settings.deleteTitle, message: t.settings.deleteMessage };
  if (!(await confirm(wording, t.settings.deleteAccount))) return;
  if (!(await deleteAccount())) toast(t.settings.deleteOffline);
}

export function SettingsScreen() {
  const account = useAccount();
  const { navigate } = useAppNavigation();
  const { followUpDays } = useUser();

  async function confirmSignOut() {
    const message = account.state.getState().pending > 0 ? t.settings.signOutUnsent : undefined;
    if (await confirm({ title: t.settings.signOutTitle, message }, t.settings.signOut, "filled"))
      await signOut();
  }

  return (
    <Screen title={t.tabs.Settings}>
      <ScrollBody>
        <Menu
          actions={[
            { icon: "briefcase", label: t.profile.title, onPress: () => navigate("Profile") },
            { icon: "credit-card", label: t.card.title, onPress: () => navigate("Card") },
          ]}
        />
        <Card>
          <Chips
            label={t.settings.reminderDelay}
            options={REMINDER_DELAYS}
            labelOf={t.common.days}
            value={followUpDays}
            onChange={(days) => account.saveProfile({ followUpDays: days })}
          />
        </Card>
        <RemindersOffBanner />
        <Menu
          actions={[
            { icon: "log-out", label: t.settings.signOut, onPress: confirmSignOut },
            {
              icon: "trash-2",
              label: t.settings.deleteAccount,
              onPress: confirmDeletion,
              danger: true,
            },
          ]}
        />
      </ScrollBody>
    </Screen>
  );
}
