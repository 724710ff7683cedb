import { AppText } from "@/components/AppText";
import { IconButton } from "@/components/IconButton";
import { useTheme } from "@/hooks/useTheme";
import { t } from "@/i18n";

export function HeardButton({ about, onPress }: { about: string; onPress(): void }) {
  const { ink } = useTheme().tints.info;
  return (
    <IconButton
      icon="message-square"
      color={ink}
      label={t.review.showHeard(about)}
      onPress={onPress}
    />
  );
}

export function HeardWords({ words }: { words: string }) {
  return (
    <AppText type="caption" tone="muted">
      {t.review.heard(words)}
    </AppText>
  );
}
