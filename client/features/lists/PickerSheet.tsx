import type { ReactNode } from "react";
import { Modal } from "react-native";

import { Screen } from "@/components/Screen";

interface Props {
  title: string;
  onClose(): void;
  children: ReactNode;
}

export function PickerSheet({ title, onClose, children }: Props) {
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="slide"
      aria-label={title}
      onRequestClose={onClose}
    >
      <Screen title={title} onBack={onClose}>
        {children}
      </Screen>
    </Modal>
  );
}
