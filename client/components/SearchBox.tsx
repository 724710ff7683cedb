import { StyleSheet, TextInput, View } from "react-native";

import { FONT, RADIUS, SIZE, SPACE, TYPE } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";
import { t } from "@/i18n";
import { INPUT_RESET } from "@/platform/input-style";

import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { KEYBOARDS } from "./keyboards";

interface Props {
  label: string;
  value: string;
  onChange: (text: string) => void;
}

export function SearchBox({ label, value, onChange }: Props) {
  const theme = useTheme();
  return (
    <View style={[styles.box, { backgroundColor: theme.card, borderColor: theme.inputBorder }]}>
      <Icon name="search" color={theme.muted} size={18} />
      <TextInput
        {...KEYBOARDS.code}
        role="searchbox"
        enterKeyHint="search"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={theme.placeholder}
        value={value}
        onChangeText={onChange}
        style={[styles.input, { color: theme.text }]}
      />
      {value !== "" && (
        <IconButton icon="x" label={t.common.clearSearch} onPress={() => onChange("")} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: SPACE.md,
    borderWidth: 1,
    borderRadius: RADIUS.input,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZE.target,
    paddingHorizontal: SPACE.sm,
    fontFamily: FONT.regular,
    fontSize: TYPE.body.fontSize,
    ...INPUT_RESET,
  },
});
