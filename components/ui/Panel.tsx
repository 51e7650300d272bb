import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ViewProps } from 'react-native';

import { RADIUS, SPACE } from '@/constants/metrics';
import { paletteStyles } from '@/hooks/usePalette';

export function Panel({ style, ...rest }: ViewProps): ReactElement {
  return <View style={[useStyles().panel, style]} {...rest} />;
}

const useStyles = paletteStyles((palette) => ({
  panel: {
    padding: SPACE.lg,
    gap: SPACE.sm,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
    boxShadow: palette.shadow,
  },
}));
