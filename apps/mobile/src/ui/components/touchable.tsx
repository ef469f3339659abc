import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { size } from '../theme/tokens';
import { PressTarget, type PressTargetProps } from './press-target';

/** The base of every control: a button that fits a thumb and shows that it is pressed. */
export function Touchable({ style, ...rest }: PressTargetProps): ReactElement {
  const look = [styles.target, rest.disabled && styles.disabled, style];
  return <PressTarget role="button" {...rest} style={look} />;
}

const styles = StyleSheet.create({
  target: { minWidth: size.target, minHeight: size.target },
  disabled: { opacity: 0.45 },
});
