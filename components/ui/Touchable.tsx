import { useRef, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { Animated, Platform, Pressable, StyleSheet } from 'react-native';
import type { PressableProps, StyleProp, View, ViewStyle } from 'react-native';

import { TOUCH_TARGET } from '@/constants/metrics';
import { notePress } from '@/hooks/focus';
import { useReducedMotion } from '@/hooks/useReducedMotion';

const SpringingPressable = Animated.createAnimatedComponent(Pressable);
const SPRING = { speed: 40, bounciness: 6, useNativeDriver: Platform.OS !== 'web' };

export type TouchableProps = Omit<PressableProps, 'style' | 'children' | 'onPress'> & {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** The base of every control. It shrinks under the finger, or dims when motion is reduced. */
export function Touchable({ onPress, style, ...rest }: TouchableProps): ReactElement {
  const control = useRef<View>(null);
  const reducedMotion = useReducedMotion();
  const [level] = useState(() => new Animated.Value(1));

  function showPressed(pressed: boolean): void {
    if (reducedMotion) level.setValue(pressed ? 0.7 : 1);
    else Animated.spring(level, { toValue: pressed ? 0.97 : 1, ...SPRING }).start();
  }

  return (
    <SpringingPressable
      ref={control}
      role="button"
      onPress={() => {
        notePress(control);
        onPress();
      }}
      onPressIn={() => showPressed(true)}
      onPressOut={() => showPressed(false)}
      style={[
        styles.target,
        style,
        reducedMotion ? { opacity: level } : { transform: [{ scale: level }] },
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET } });
