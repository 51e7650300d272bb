import { useWindowDimensions } from 'react-native';

/** True on small phones, where layouts tighten so that the main action stays in view. */
export function useShortScreen(): boolean {
  return useWindowDimensions().height < 720;
}
