import { createContext, type ReactElement, use } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';
import { makeStyles } from '../theme/theme-context';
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
  const tones = useTones();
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
        color ? { color } : tone && tones[tone],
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

const useTones = makeStyles(({ colors }) => ({
  text: { color: colors.text },
  muted: { color: colors.muted },
  brand: { color: colors.brand },
  due: { color: colors.due },
  danger: { color: colors.danger },
  onPrimary: { color: colors.onPrimary },
  onPrimaryMuted: { color: colors.onPrimaryMuted },
}));
