import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { makeStyles } from '../theme/theme-context';
import { radius, space } from '../theme/tokens';
import { Touchable } from './touchable';

export interface CardProps extends ViewProps {
  /** Makes the whole card one button, which must then hold no other control. */
  onPress?: () => void;
  /** Leaves out the padding and gap, for rows that bring their own. */
  flush?: boolean;
}

export function Card({ onPress, flush, style, ...rest }: CardProps): ReactElement {
  const styles = useStyles();
  const look = [styles.card, !flush && styles.padded, style];
  if (onPress) return <Touchable {...rest} onPress={onPress} style={look} />;
  return <View {...rest} style={look} />;
}

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  card: { backgroundColor: colors.card, borderRadius: radius.xl, boxShadow: shadows.card },
  padded: { padding: space.lg, gap: space.md },
  divider: { height: 1, marginHorizontal: space.lg, backgroundColor: colors.border },
}));
