import { useRef } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { View } from 'react-native';

import { TOUCH_TARGET } from '@/constants/metrics';
import { notePress } from '@/hooks/focus';

import { SpringPressable } from './motion';
import type { SpringPressableProps } from './motion';

export type TouchableProps = Omit<SpringPressableProps, 'onPress' | 'ref'> & {
  onPress: () => void;
};

/** The base of every control: a role, a thumb-sized target and a visible press. */
export function Touchable({ onPress, style, ...rest }: TouchableProps): ReactElement {
  const control = useRef<View>(null);
  return (
    <SpringPressable
      ref={control}
      role="button"
      onPress={() => {
        notePress(control);
        onPress();
      }}
      style={[styles.target, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET } });
