import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated";

import { tapFeedback } from "@/platform/haptics";

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const SPRING = { duration: 150, dampingRatio: 1 };

/** A button that sinks under the finger. Rows of long lists use the lighter `ListRow`. */
export function Touchable({
  style,
  onPressIn,
  onPressOut,
  ...pressable
}: Omit<PressableProps, "style"> & { style?: StyleProp<ViewStyle> }) {
  const scale = useSharedValue(1);
  const sinking = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <AnimatedPressable
      role="button"
      {...pressable}
      style={[style, sinking]}
      onPressIn={(event) => {
        scale.set(withSpring(0.96, SPRING));
        tapFeedback();
        onPressIn?.(event);
      }}
      onPressOut={(event) => {
        scale.set(withSpring(1, SPRING));
        onPressOut?.(event);
      }}
    />
  );
}
