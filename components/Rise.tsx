import { useEffect, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

type Props = {
  children: ReactNode;
  /** Its place among cards that rise one after another. */
  order?: number;
  style?: StyleProp<ViewStyle>;
};

export function Rise({ children, order = 0, style }: Props) {
  const risen = useSharedValue(useReducedMotion() ? 1 : 0);
  useEffect(
    () => risen.set(withDelay(order * 50, withTiming(1, { duration: 220 }))),
    [risen, order],
  );
  const rising = useAnimatedStyle(() => ({
    opacity: risen.get(),
    transform: [{ translateY: (1 - risen.get()) * 14 }],
  }));
  return <Animated.View style={[style, rising]}>{children}</Animated.View>;
}
