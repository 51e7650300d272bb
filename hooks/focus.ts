import { useEffect } from 'react';
import type { RefObject } from 'react';
import { AccessibilityInfo, BackHandler, Keyboard } from 'react-native';
import type { HostInstance, View } from 'react-native';

import { TRANSITION_MS } from '@/constants/metrics';

type Control = RefObject<HostInstance | null>;

let lastPressed: Control | undefined;

/** A phone cannot say where the screen reader is, so controls report their own presses. */
export function notePress(control: Control): void {
  lastPressed = control;
}

/** Waits for the sheet to stop moving, since screen readers skip views that are off screen. */
export function moveFocusTo(target: Control): void {
  Keyboard.dismiss();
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
      if (opener) moveFocusTo(opener);
    };
  }, [open, close]);
}
