import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { flex, Row } from "@/components/Row";
import { SPACE } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";
import { formatBrl } from "@shared/brazil/money";

interface Props {
  label: string;
  cents: number;
  deducted?: boolean;
  /** The total: larger, under a rule. */
  final?: boolean;
}

export function AmountRow({ label, cents, deducted, final }: Props) {
  const { border } = useTheme();
  return (
    <Row role="group" aria-label={label} style={final && [styles.final, { borderColor: border }]}>
      <AppText type={final ? "strong" : "body"} tone={final ? "text" : "muted"} style={flex.fill}>
        {label}
      </AppText>
      <AppText
        type={final ? "title" : "strong"}
      >{`${deducted ? "− " : ""}${formatBrl(cents)}`}</AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ final: { borderTopWidth: 1, paddingTop: SPACE.md } });
