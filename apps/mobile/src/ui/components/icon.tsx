// The package's index would bundle every icon font.
import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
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
export function Icon({ name, size = 22, tone = 'text', color }: IconProps): ReactElement {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={color ?? colors[tone]} />;
}
