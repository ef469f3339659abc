// The package's index would bundle every icon font.
import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ReactElement } from 'react';
import { Text } from 'react-native';
import { cachedStyle, inkOf } from '../theme/cached-styles';
import { useTheme } from '../theme/theme-context';
import type { Tone } from './text';

export type IconName = keyof typeof Ionicons.glyphMap;

export interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
  color?: string;
}

/** Decoration only: screen readers skip it, so the words belong to the control around it. */
export const Icon = memo(function Icon(props: IconProps): ReactElement {
  const { name, size = 22, tone = 'text', color } = props;
  const { colors } = useTheme();
  // The font is loaded at launch, so the package's own component would only add two layers.
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[glyphOf(size), inkOf(color ?? colors[tone])]}
    >
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </Text>
  );
});

const glyphOf = cachedStyle((fontSize: number) => ({
  fontFamily: Ionicons.getFontFamily(),
  fontSize,
  userSelect: 'none',
}));
