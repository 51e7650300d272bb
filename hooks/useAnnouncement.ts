import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Browsers have no announcement call, so there the visible text is a live region. */
export const LIVE_REGION = Platform.OS === 'web' ? ({ 'aria-live': 'polite' } as const) : {};

/** Speaks `message` on a phone whenever it changes. Pair it with `LIVE_REGION`. */
export function useAnnouncement(message: string | null): void {
  useEffect(() => {
    if (message && Platform.OS !== 'web') {
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
    }
  }, [message]);
}
