import { Modal, ScrollView, StyleSheet, View } from "react-native";
import { create } from "zustand";

import { RADIUS, SPACE } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";
import { t } from "@/i18n";

import { AppText } from "./AppText";
import { Button, type ButtonLook } from "./Button";
import { Card } from "./Card";

interface Choice<Value> {
  value: Value;
  label: string;
  look: ButtonLook;
}

interface Wording {
  title: string;
  message?: string;
  cancel?: string;
}

interface OpenDialog extends Wording {
  choices: Choice<unknown>[];
  close(chosenIndex: number): void;
}

const CANCELLED = -1;
const useDialog = create<{ open: OpenDialog | null }>(() => ({ open: null }));

/** Resolves with the chosen value, or with undefined when cancelled. */
export function ask<const Value>(wording: Wording, choices: Choice<Value>[]) {
  useDialog.getState().open?.close(CANCELLED);
  return new Promise<Value | undefined>((resolve) => {
    const close = (chosenIndex: number) => {
      useDialog.setState({ open: null });
      resolve(choices[chosenIndex]?.value);
    };
    useDialog.setState({ open: { ...wording, choices, close } });
  });
}

export async function confirm(wording: Wording, label: string, look: ButtonLook = "danger") {
  return (await ask(wording, [{ value: true, label, look }])) === true;
}

export function DialogHost() {
  const theme = useTheme();
  const { open } = useDialog();
  if (!open) return null;
  const cancel = () => open.close(CANCELLED);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={open.title}
      onRequestClose={cancel}
    >
      <ScrollView style={{ backgroundColor: theme.scrim }} contentContainerStyle={styles.centre}>
        <Card title={open.title} style={styles.dialog}>
          {open.message ? <AppText tone="muted">{open.message}</AppText> : null}
          <View style={styles.choices}>
            {open.choices.map(({ label, look }, index) => (
              <Button key={label} label={label} look={look} onPress={() => open.close(index)} />
            ))}
            <Button look="plain" label={open.cancel ?? t.common.cancel} onPress={cancel} />
          </View>
        </Card>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  centre: { flexGrow: 1, alignItems: "center", justifyContent: "center", padding: SPACE.xxl },
  dialog: {
    width: "100%",
    maxWidth: 400,
    padding: SPACE.xl,
    paddingBottom: SPACE.sm,
    borderRadius: RADIUS.sheet,
  },
  choices: { gap: SPACE.sm, marginTop: SPACE.xs },
});
