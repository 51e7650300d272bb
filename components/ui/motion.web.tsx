import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import type { ViewProps, ViewStyle } from 'react-native';

import { PRESSED_OPACITY, PRESSED_SCALE, SPACE, TRANSITION_MS } from '@/constants/metrics';
import { useReducedMotion } from '@/hooks/useReducedMotion';

import type { SpringPressableProps } from './motion';

// Browsers have no native driver, so here CSS keeps the same motion off the JavaScript thread.

export function SpringPressable({ style, ...rest }: SpringPressableProps): ReactElement {
  const whilePressed = useReducedMotion() ? styles.dimmed : styles.shrunk;
  return (
    <Pressable style={({ pressed }) => [styles.spring, style, pressed && whilePressed]} {...rest} />
  );
}

export function Rising({ style, ...rest }: ViewProps): ReactElement {
  return <View style={[style, !useReducedMotion() && styles.rising]} {...rest} />;
}

const styles = StyleSheet.create({
  spring: {
    transitionProperty: 'transform',
    transitionDuration: '160ms',
    transitionTimingFunction: 'cubic-bezier(0.3, 1.5, 0.6, 1)',
  } as ViewStyle,
  shrunk: { transform: `scale(${PRESSED_SCALE})` },
  dimmed: { opacity: PRESSED_OPACITY },
  rising: {
    animationKeyframes: { from: { transform: `translateY(${SPACE.sm}px)` } },
    animationDuration: `${TRANSITION_MS}ms`,
  } as ViewStyle,
});
