import { createContext, type ReactElement, use } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';
import { inkOf } from '../theme/cached-styles';
import { useTheme } from '../theme/theme-context';
import { fonts, type TextVariant, typography } from '../theme/typography';

export type Tone = 'text' | 'muted' | 'brand' | 'due' | 'danger' | 'onPrimary' | 'onPrimaryMuted';

export interface TextProps extends NativeTextProps {
  /** `body` by default. Text inside text takes its parent's variant and tone. */
  variant?: TextVariant;
  tone?: Tone;
  /** The ink of a tint, for text that stands on one. */
  color?: string;
  strong?: boolean;
  center?: boolean;
}

const InsideText = createContext(false);

export function Text(props: TextProps): ReactElement {
  const nested = use(InsideText);
  const { colors } = useTheme();
  const {
    variant = nested ? undefined : 'body',
    tone = nested ? undefined : 'text',
    color,
    strong,
    center,
    style,
    ...rest
  } = props;
  const text = (
    <NativeText
      maxFontSizeMultiplier={2}
      {...rest}
      style={[
        variant && variants[variant],
        color ? inkOf(color) : tone && inkOf(colors[tone]),
        strong && styles.strong,
        center && styles.center,
        style,
      ]}
    />
  );
  return nested || typeof rest.children === 'string' ? text : <InsideText value>{text}</InsideText>;
}

const variants = StyleSheet.create(typography);

const styles = StyleSheet.create({
  strong: { fontFamily: fonts.semibold },
  center: { textAlign: 'center' },
});
