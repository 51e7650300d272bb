import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { LIGHT } from '@/constants/palette';
import type { Palette } from '@/constants/palette';

export const PaletteContext = createContext<Palette>(LIGHT);

export function usePalette(): Palette {
  return use(PaletteContext);
}

/** Makes a hook for a style sheet that depends on the palette. Each sheet is built once. */
export function paletteStyles<T extends StyleSheet.NamedStyles<T>>(
  build: (palette: Palette) => T,
): () => T {
  const sheets: Partial<Record<Palette['scheme'], T>> = {};
  const sheetFor = (palette: Palette): T =>
    (sheets[palette.scheme] ??= StyleSheet.create(build(palette)));
  return function useStyles() {
    'use no memo';
    return sheetFor(usePalette());
  };
}
