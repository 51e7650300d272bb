import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

/** One subscription serves every control. */
export const useReducedMotion = create<boolean>((set) => {
  AccessibilityInfo.isReduceMotionEnabled().then(set, console.warn);
  AccessibilityInfo.addEventListener('reduceMotionChanged', set);
  return false;
});
