import type { TextInputProps } from 'react-native';

import { BUTTON_HEIGHT, RADIUS, SPACE } from '@/constants/metrics';
import { FACES, TEXT_SIZES } from '@/constants/type';
import { paletteStyles, usePalette } from '@/hooks/usePalette';

/** The look and manners that every text field shares. */
export function useFieldProps(): TextInputProps {
  const palette = usePalette();
  return {
    style: useStyles().field,
    placeholderTextColor: palette.muted,
    keyboardAppearance: palette.scheme,
    autoComplete: 'off',
  };
}

const useStyles = paletteStyles((palette) => ({
  field: {
    ...FACES.regular,
    ...TEXT_SIZES.body,
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: SPACE.lg,
    paddingVertical: 13,
    borderRadius: RADIUS.well,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.background,
    color: palette.text,
  },
}));
