import { useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/components/AppText";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Icon, type IconName } from "@/components/Icon";
import { flex, Row } from "@/components/Row";
import { COLUMN, RADIUS, SPACE } from "@/constants/theme";
import { signIn } from "@/data/session";
import { useTheme } from "@/hooks/useTheme";
import { t } from "@/i18n";

const STEPS: [IconName, string][] = [
  ["mic", t.signIn.speak],
  ["file-text", t.signIn.send],
  ["edit-3", t.signIn.sign],
];

export function SignInScreen() {
  const theme = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  const [failed, setFailed] = useState(false);
  const { ground, ink } = theme.tints.info;
  return (
    <ScrollView
      contentContainerStyle={[
        styles.page,
        { paddingTop: top + SPACE.xxl, paddingBottom: bottom + SPACE.xxl },
      ]}
    >
      <View style={styles.pitch}>
        <AppText type="strong" tone="primary">
          {t.appName}
        </AppText>
        <AppText type="hero" role="heading" style={styles.headline}>
          {t.signIn.headline}
        </AppText>
        {STEPS.map(([icon, text]) => (
          <Row key={icon}>
            <View style={[styles.badge, { backgroundColor: ground }]}>
              <Icon name={icon} color={ink} />
            </View>
            <AppText tone="muted" style={flex.fill}>
              {text}
            </AppText>
          </Row>
        ))}
      </View>
      {failed && <Banner tint="error" icon="alert-circle" message={t.signIn.failed} />}
      <Button
        label={t.signIn.button}
        onPress={async () => setFailed((await signIn()) === "failed")}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { ...COLUMN, flexGrow: 1, paddingHorizontal: SPACE.xxl, gap: SPACE.lg },
  pitch: { flexGrow: 1, justifyContent: "center", gap: SPACE.lg },
  headline: { marginBottom: SPACE.lg },
  badge: { padding: SPACE.md, borderRadius: RADIUS.card },
});
