import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** True on small phones, where layouts tighten so that the main action stays in view. */
export function useShortScreen(roomNeeded = 750): boolean {
  const { top, bottom } = useSafeAreaInsets();
  return useWindowDimensions().height - top - bottom < roomNeeded;
}
