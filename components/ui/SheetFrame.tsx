import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { BottomSheetBackdropProps, BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import { createContext, use, useEffect, useRef } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { Platform, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { Easing, interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLUMN_WIDTH, SPACE, TRANSITION_MS } from '@/constants/metrics';
import { moveFocusTo, useDialogFocus } from '@/hooks/focus';
import { paletteStyles } from '@/hooks/usePalette';
import { useShortScreen } from '@/hooks/useShortScreen';

import { Settling } from './Settling';
import { Text } from './Text';

/** `open` turns false while the sheet slides away. */
export const SheetContext = createContext({ open: false, close: (): void => {} });

const SLIDE = { duration: TRANSITION_MS, easing: Easing.out(Easing.cubic) };

export type SheetFrameProps = {
  title: string;
  /** Sits at the right of the title. */
  accessory?: ReactNode;
  /** Set it when the content puts focus on one of its own controls. */
  placesFocus?: boolean;
  children: ReactNode;
};

export function SheetFrame({
  title,
  accessory,
  placesFocus,
  children,
}: SheetFrameProps): ReactElement {
  const styles = useStyles();
  const { open, close } = use(SheetContext);
  const sheet = useRef<BottomSheet>(null);
  const dialog = useRef<View>(null);
  const insets = useSafeAreaInsets();
  const short = useShortScreen();
  const { width, height } = useWindowDimensions();

  useDialogFocus(dialog, open, close);
  useEffect(() => {
    if (!open) sheet.current?.forceClose();
  }, [open]);
  useEffect(() => {
    if (!placesFocus) moveFocusTo(dialog);
  }, [placesFocus]);

  return (
    <View
      ref={dialog}
      role="dialog"
      aria-modal
      aria-label={title}
      tabIndex={-1}
      onAccessibilityEscape={close}
      style={StyleSheet.absoluteFill}
    >
      <BottomSheet
        ref={sheet}
        // The library gives its parts the role of a slider.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        handleComponent={Handle}
        backgroundComponent={Background}
        backdropComponent={Backdrop}
        animationConfigs={SLIDE}
        enablePanDownToClose
        // With a mouse, dragging the content selects text.
        enableContentPanningGesture={Platform.OS !== 'web'}
        onClose={open ? close : undefined}
        topInset={insets.top}
        maxDynamicContentSize={height - insets.top - SPACE.sm}
        keyboardBehavior="interactive"
        keyboardBlurBehavior="restore"
        android_keyboardInputMode="adjustPan"
        style={{ marginHorizontal: Math.max(0, (width - COLUMN_WIDTH) / 2) }}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View
            style={[
              styles.content,
              short && styles.shortContent,
              { paddingBottom: insets.bottom + SPACE.lg },
            ]}
          >
            <View style={styles.header}>
              <Text size="subtitle" strong heading={1} style={styles.title}>
                {title}
              </Text>
              {accessory}
            </View>
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
      {!open && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

function Handle(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.handleArea}>
      <View style={styles.handle} />
    </View>
  );
}

function Background({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, useStyles().background]} />;
}

function Backdrop({ animatedIndex }: BottomSheetBackdropProps): ReactElement {
  const { close } = use(SheetContext);
  const fade = useAnimatedStyle(() => ({
    opacity: interpolate(animatedIndex.get(), [-1, 0], [0, 0.6], 'clamp'),
  }));
  return (
    <Animated.View aria-hidden style={[useStyles().backdrop, fade]}>
      <Settling style={StyleSheet.absoluteFill}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={close}
          style={StyleSheet.absoluteFill}
        />
      </Settling>
    </Animated.View>
  );
}

const useStyles = paletteStyles((palette) => ({
  content: { paddingHorizontal: SPACE.lg, gap: SPACE.lg },
  shortContent: { gap: SPACE.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  title: { flex: 1 },
  handleArea: { paddingVertical: 10, alignItems: 'center' },
  handle: { width: 40, height: 4, borderRadius: 2, backgroundColor: palette.emptyDot },
  background: {
    borderTopLeftRadius: SPACE.xxl,
    borderTopRightRadius: SPACE.xxl,
    backgroundColor: palette.card,
  },
  backdrop: { position: 'absolute', inset: 0, backgroundColor: palette.scrim },
}));
