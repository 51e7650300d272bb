import { useEffect, useState } from 'react';
import type { ReactElement, Ref } from 'react';
import { Animated, Pressable } from 'react-native';
import type { PressableProps, StyleProp, View, ViewProps, ViewStyle } from 'react-native';

import { PRESSED_OPACITY, PRESSED_SCALE, SPACE, TRANSITION_MS } from '@/constants/metrics';
import { useReducedMotion } from '@/hooks/useReducedMotion';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const SPRING = { speed: 40, bounciness: 6, useNativeDriver: true };
const SLIDE = { toValue: 0, duration: TRANSITION_MS, useNativeDriver: true };

export type SpringPressableProps = Omit<PressableProps, 'style'> & {
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
};

/** Shrinks under the finger, or dims when motion is reduced. */
export function SpringPressable({ style, ...rest }: SpringPressableProps): ReactElement {
  const reducedMotion = useReducedMotion();
  const [level] = useState(() => new Animated.Value(1));

  function showPressed(pressed: boolean): void {
    if (reducedMotion) level.setValue(pressed ? PRESSED_OPACITY : 1);
    else Animated.spring(level, { toValue: pressed ? PRESSED_SCALE : 1, ...SPRING }).start();
  }

  return (
    <AnimatedPressable
      onPressIn={() => showPressed(true)}
      onPressOut={() => showPressed(false)}
      style={[style, reducedMotion ? { opacity: level } : { transform: [{ scale: level }] }]}
      {...rest}
    />
  );
}

/** Slides up into place when it appears. */
export function Rising({ style, ...rest }: ViewProps): ReactElement {
  const reducedMotion = useReducedMotion();
  const [translateY] = useState(() => new Animated.Value(reducedMotion ? 0 : SPACE.sm));
  useEffect(() => Animated.timing(translateY, SLIDE).start(), [translateY]);
  return <Animated.View style={[style, { transform: [{ translateY }] }]} {...rest} />;
}
