import { useEffect } from 'react';
import type { RefObject } from 'react';
import { AccessibilityInfo, BackHandler, Keyboard } from 'react-native';
import type { View } from 'react-native';

import { TRANSITION_MS } from '@/constants/metrics';

let lastPressed: RefObject<View | null> | undefined;

/** A phone cannot say where the screen reader is, so controls report their own presses. */
export function notePress(control: RefObject<View | null>): void {
  lastPressed = control;
}

/** Waits for the sheet to stop moving, since screen readers skip views that are off screen. */
export function moveFocusTo(target: RefObject<View | null>): void {
  setTimeout(() => {
    if (target.current) AccessibilityInfo.sendAccessibilityEvent(target.current, 'focus');
  }, TRANSITION_MS);
}

/** While a dialog is open, Back closes it. Afterwards focus returns to the control that opened it. */
export function useDialogFocus(_: RefObject<View | null>, open: boolean, close: () => void): void {
  useEffect(() => {
    if (!open) return;
    const opener = lastPressed;
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      close();
      return true;
    });
    return () => {
      back.remove();
      Keyboard.dismiss();
      if (opener) moveFocusTo(opener);
    };
  }, [open, close]);
}
