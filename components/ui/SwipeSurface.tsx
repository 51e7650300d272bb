import { useEffect } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { RADIUS, SPACE, TRANSITION_MS } from '@/constants/metrics';
import { paletteStyles } from '@/hooks/usePalette';

import { Icon } from './Icon';

const COMMIT_DISTANCE = 80;
const START_DISTANCE = 12;
const SETTLE = { duration: TRANSITION_MS };

/** The tint jumps to full at the point where letting go commits. */
function revealed(distance: number): number {
  'worklet';
  return distance >= COMMIT_DISTANCE ? 1 : Math.max(0, distance / COMMIT_DISTANCE / 2);
}

export type SwipeSurfaceProps = {
  /** Subscribes to changes of content, each of which plays an arrival. */
  contentChanges: (listener: () => void) => () => void;
  onSwipeRight: () => void;
  onSwipeLeft: () => void;
  onDrag: (dragging: boolean) => void;
  children: ReactNode;
};

export function SwipeSurface({
  contentChanges,
  onSwipeRight,
  onSwipeLeft,
  onDrag,
  children,
}: SwipeSurfaceProps): ReactElement {
  const styles = useStyles();
  const offset = useSharedValue(0);
  const scale = useSharedValue(1);

  useEffect(
    () =>
      contentChanges(() => {
        offset.set(0);
        scale.set(0.96);
        scale.set(withTiming(1, SETTLE));
      }),
    [contentChanges, offset, scale],
  );

  const pan = Gesture.Pan()
    .withTestId('card-swipe')
    .activeOffsetX([-START_DISTANCE, START_DISTANCE])
    .failOffsetY([-2 * START_DISTANCE, 2 * START_DISTANCE])
    .onStart(() => scheduleOnRN(onDrag, true))
    .onUpdate(({ translationX }) => offset.set(translationX))
    .onEnd(({ translationX }, completed) => {
      offset.set(withTiming(0, SETTLE));
      scheduleOnRN(onDrag, false);
      if (!completed || Math.abs(translationX) < COMMIT_DISTANCE) return;
      scheduleOnRN(translationX > 0 ? onSwipeRight : onSwipeLeft);
    });

  const moving = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() }, { scale: scale.get() }],
  }));
  const rightward = useAnimatedStyle(() => ({ opacity: revealed(offset.get()) }));
  const leftward = useAnimatedStyle(() => ({ opacity: revealed(-offset.get()) }));

  return (
    <View style={styles.fill}>
      <Animated.View style={[styles.underlay, styles.done, rightward]}>
        <Icon name="check" size={28} tone="success" />
      </Animated.View>
      <Animated.View style={[styles.underlay, styles.postpone, leftward]}>
        <Icon name="clock" size={28} tone="accentText" />
      </Animated.View>
      <GestureDetector gesture={pan} touchAction="pan-y">
        <Animated.View style={[styles.fill, moving]}>{children}</Animated.View>
      </GestureDetector>
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  fill: { flexGrow: 1 },
  underlay: {
    position: 'absolute',
    inset: 0,
    paddingHorizontal: SPACE.xxl,
    justifyContent: 'center',
    borderRadius: RADIUS.card,
  },
  done: { alignItems: 'flex-start', backgroundColor: palette.successWash },
  postpone: { alignItems: 'flex-end', backgroundColor: palette.accentWash },
}));
