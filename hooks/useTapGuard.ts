import { useRef } from 'react';

import { DOUBLE_TAP_MS } from '@/constants/metrics';

/** Returns a function that runs its action unless it ran one a moment ago. */
export function useTapGuard(): (action: () => void) => void {
  const lastTap = useRef(-Infinity);
  return (action) => {
    const now = performance.now();
    if (now - lastTap.current < DOUBLE_TAP_MS) return;
    lastTap.current = now;
    action();
  };
}
