import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { fillOf } from '../theme/cached-styles';
import { useTheme } from '../theme/theme-context';
import { radius, size, space } from '../theme/tokens';
import { Icon, type IconName, type IconProps } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface ControlProps {
  label: string;
  onPress: () => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export interface ButtonProps extends ControlProps {
  variant?: 'primary' | 'soft' | 'quiet' | 'danger';
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  /** Lower and with less padding, for a button inside a row or a line of text. */
  compact?: boolean;
  /** For screen readers, where the visible label is not enough. */
  'aria-label'?: string;
}

export function Button(props: ButtonProps): ReactElement {
  const { label, variant = 'primary', icon, busy = false, compact, style, ...rest } = props;
  const { colors, tints } = useTheme();
  const { fill, ink } = {
    primary: { fill: colors.primary, ink: colors.onPrimary },
    soft: tints.brand,
    quiet: { fill: 'transparent', ink: colors.brand },
    danger: tints.danger,
  }[variant];
  return (
    <Touchable
      {...rest}
      aria-busy={busy}
      disabled={busy || rest.disabled}
      style={[styles.button, compact && styles.compact, busy && styles.busy, fillOf(fill), style]}
    >
      {busy && <ActivityIndicator aria-hidden size="small" color={ink} />}
      {!busy && icon && <Icon name={icon} size={19} color={ink} />}
      <Text variant="label" color={ink} center style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

export interface IconButtonProps extends ControlProps, Omit<IconProps, 'name'> {
  icon: IconName;
}

/** A button with only an icon; `label` is what a screen reader says. */
export function IconButton(props: IconButtonProps): ReactElement {
  const { icon, label, size: iconSize = 24, tone, color, style, ...rest } = props;
  return (
    <Touchable {...rest} aria-label={label} style={[styles.iconButton, style]}>
      <Icon name={icon} size={iconSize} tone={tone} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.lg,
  },
  compact: { minHeight: size.target, paddingHorizontal: space.md },
  busy: { opacity: 1 },
  label: { flexShrink: 1 },
  iconButton: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
