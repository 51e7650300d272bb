import { Outfit_400Regular } from '@expo-google-fonts/outfit/400Regular';
import { Outfit_600SemiBold } from '@expo-google-fonts/outfit/600SemiBold';
import { PixelRatio, Platform } from 'react-native';
import type { TextStyle } from 'react-native';

export const FONT_FILES = { Outfit_400Regular, Outfit_600SemiBold };

const onWeb = Platform.OS === 'web';

function face(family: keyof typeof FONT_FILES): TextStyle {
  return { fontFamily: onWeb ? `${family}, system-ui, sans-serif` : family };
}

/** React Native's types know no CSS lengths. */
const asLength = (css: string): number => css as unknown as number;

/** Browsers apply the user's text size to rem only. */
function scalable(points: number): number {
  return onWeb ? asLength(`${points / 16}rem`) : points;
}

/** A length that grows with the user's text size. */
export function textLength(points: number): number {
  return onWeb ? scalable(points) : points * PixelRatio.getFontScale();
}

function size(fontSize: number, lineHeight: number): TextStyle {
  return { fontSize: scalable(fontSize), lineHeight: scalable(lineHeight) };
}

/** Labels in tight spots grow with the user's text size only this far. */
export const LABEL_GROWTH = 1.4;

function capped(points: number): number {
  return onWeb ? asLength(`min(${points / 16}rem, ${points * LABEL_GROWTH}px)`) : points;
}

export const FACES = { regular: face('Outfit_400Regular'), strong: face('Outfit_600SemiBold') };

export const TEXT_SIZES = {
  label: { fontSize: capped(12), lineHeight: capped(16) },
  caption: size(12, 16),
  small: size(14, 20),
  body: size(16, 22),
  subtitle: size(18, 24),
  large: size(20, 28),
  title: size(24, 30),
  task: size(26, 36),
  display: size(34, 40),
};
