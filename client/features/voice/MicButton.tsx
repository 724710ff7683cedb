import { useRef } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, type SharedValue } from "react-native-reanimated";

import { Icon } from "@/components/Icon";
import { Touchable } from "@/components/Touchable";
import { RADIUS } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";
import { t } from "@/i18n";

import type { DictationPhase } from "./useDictation";

/** A press longer than this is a hold, which ends on release; a shorter one toggles. */
const HOLD_MS = 450;
const DIAMETER = 80;
const BAR_WEIGHTS = [0.35, 0.7, 0.5, 1, 0.65];

interface Props {
  phase: DictationPhase;
  level: SharedValue<number>;
  onStart(): void;
  onFinish(): void;
}

export function MicButton({ phase, level, onStart, onFinish }: Props) {
  const theme = useTheme();
  const active = phase !== "idle";
  const touch = useRef({ downAt: 0, upAt: 0, startedListening: false });
  const toggle = () => (active ? onFinish() : onStart());

  function handlePressIn() {
    touch.current = { downAt: Date.now(), upAt: Infinity, startedListening: !active };
    toggle();
  }

  function handlePressOut() {
    const { downAt, startedListening } = touch.current;
    touch.current.upAt = Date.now();
    // A permission dialog also ends the press, before anything could be heard.
    if (startedListening && Date.now() - downAt > HOLD_MS && phase === "listening") onFinish();
  }

  // A screen reader activates the button with no touch at all.
  function handlePress() {
    if (Date.now() - touch.current.upAt > HOLD_MS) toggle();
  }

  const bars = (weights: number[]) =>
    weights.map((weight, index) => (
      <LevelBar key={index} level={level} weight={weight} active={active} />
    ));
  return (
    <View style={styles.row}>
      {bars(BAR_WEIGHTS)}
      <Touchable
        aria-label={active ? t.voice.stop : t.voice.start}
        onPressIn={handlePressIn}
        onPressOut={handlePressOut}
        // A browser cancels a long touch for its context menu unless this is handled.
        onLongPress={() => {}}
        pressRetentionOffset={400}
        onPress={handlePress}
        style={[styles.mic, { backgroundColor: active ? theme.dangerFill : theme.fill }]}
      >
        <Icon name={active ? "square" : "mic"} color={theme.onFill} size={32} />
      </Touchable>
      {bars([...BAR_WEIGHTS].reverse())}
    </View>
  );
}

function LevelBar({
  level,
  weight,
  active,
}: {
  level: SharedValue<number>;
  weight: number;
  active: boolean;
}) {
  const theme = useTheme();
  const swell = useAnimatedStyle(() => ({ transform: [{ scaleY: 1 + level.get() * weight * 4 }] }));
  return (
    <Animated.View
      style={[styles.bar, { backgroundColor: active ? theme.primary : theme.border }, swell]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: 8 },
  mic: {
    width: DIAMETER,
    height: DIAMETER,
    marginHorizontal: 12,
    borderRadius: RADIUS.pill,
    alignItems: "center",
    justifyContent: "center",
  },
  bar: { width: 4, height: 10, borderRadius: 2 },
});
