import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Pill } from "@/components/Pill";
import { Row } from "@/components/Row";
import { SPACE } from "@/constants/theme";
import { t } from "@/i18n";
import type { CardContent } from "@shared/model/card";

export function CardPreview({ name, profession, city }: Partial<CardContent>) {
  return (
    <Card style={styles.card}>
      <AppText type="title" style={styles.centred}>
        {name}
      </AppText>
      <AppText tone="muted" style={styles.centred}>
        {[profession, city].filter(Boolean).join(" · ")}
      </AppText>
      <Row style={styles.button}>
        <Pill tint="success" icon="message-circle" label={t.card.message} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center", paddingVertical: SPACE.xxl, gap: SPACE.xs },
  centred: { textAlign: "center", maxWidth: "100%" },
  button: { marginTop: SPACE.md },
});
