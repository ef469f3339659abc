import { Platform, type TextStyle } from 'react-native';
import { scalable } from './text-size';

export const fonts = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  mono: Platform.select({ ios: 'Menlo', default: 'monospace' }),
} as const;

function face(fontFamily: string, points: number, lineHeight: number): TextStyle {
  return { fontFamily, fontSize: scalable(points), lineHeight: scalable(lineHeight) };
}

export const typography = {
  display: { ...face(fonts.bold, 28, 34), letterSpacing: -0.4 },
  title: { ...face(fonts.bold, 20, 26), letterSpacing: -0.2 },
  heading: face(fonts.semibold, 16, 22),
  body: face(fonts.regular, 16, 24),
  label: face(fonts.semibold, 15, 20),
  caption: face(fonts.regular, 14, 20),
  small: face(fonts.semibold, 12, 16),
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
