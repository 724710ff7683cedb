import { colord } from "colord";
import { Pressable, StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { PAPER, RADIUS, SIZE } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";
import { t } from "@/i18n";

const names = t.profile.swatches;
const SWATCHES = [
  { name: names.blue, hex: "#2563EB" },
  { name: names.navy, hex: "#1E3A8A" },
  { name: names.teal, hex: "#0F766E" },
  { name: names.green, hex: "#15803D" },
  { name: names.yellow, hex: "#FACC15" },
  { name: names.orange, hex: "#EA580C" },
  { name: names.red, hex: "#DC2626" },
  { name: names.wine, hex: "#881337" },
  { name: names.purple, hex: "#7C3AED" },
  { name: names.graphite, hex: "#1F2937" },
];

export function Swatches({
  value,
  onChange,
}: {
  value: string | undefined;
  onChange(hex: string): void;
}) {
  const theme = useTheme();
  return (
    <View>
      <AppText type="label" tone="muted" aria-hidden>
        {t.profile.colour}
      </AppText>
      <View role="radiogroup" aria-label={t.profile.colour} style={styles.group}>
        {SWATCHES.map(({ name, hex }) => (
          <Pressable
            key={hex}
            role="radio"
            aria-label={name}
            aria-checked={hex === value}
            onPress={() => onChange(hex)}
            style={({ pressed }) => [styles.target, pressed && styles.pressed]}
          >
            <View style={[styles.swatch, { backgroundColor: hex, borderColor: theme.border }]}>
              {hex === value && (
                <Icon name="check" color={colord(hex).isDark() ? PAPER.ground : PAPER.ink} />
              )}
            </View>
          </Pressable>
        ))}
      </View>
    </View>
  );
}

const centred = { alignItems: "center", justifyContent: "center" } as const;

const styles = StyleSheet.create({
  group: { flexDirection: "row", flexWrap: "wrap" },
  target: { ...centred, width: "20%", height: SIZE.button },
  pressed: { opacity: 0.6 },
  swatch: { ...centred, width: 40, height: 40, borderWidth: 1, borderRadius: RADIUS.pill },
});
