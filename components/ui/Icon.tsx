import Feather from '@expo/vector-icons/Feather';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { usePalette } from '@/hooks/usePalette';

export type IconName = keyof typeof Feather.glyphMap;

export type IconProps = {
  name: IconName;
  size?: number;
  tone?: 'text' | 'muted' | 'accentText' | 'onFill' | 'success' | 'warm';
};

/** Always decoration: the control or the text beside it carries the name. */
export function Icon({ name, size = 20, tone = 'muted' }: IconProps): ReactElement {
  const palette = usePalette();
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Feather name={name} size={size} color={palette[tone]} style={{ lineHeight: size }} />
    </View>
  );
}
