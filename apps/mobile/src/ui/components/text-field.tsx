import { type ComponentRef, type ReactElement, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { scalable } from '../theme/text-size';
import { makeStyles, useTheme } from '../theme/theme-context';
import { radius, size, space } from '../theme/tokens';
import { IconButton } from './button';
import { inputStyle, useFocus } from './input';
import { Text } from './text';
import { useAnnouncement } from './use-announcement';

export type TextFieldHandle = ComponentRef<typeof TextInput>;

export interface TextFieldProps extends TextInputProps {
  label: string;
  error?: string | null;
  /** Shown under the field while there is no error. */
  hint?: string;
  /** Hides the text, and adds a button that shows it. */
  password?: boolean;
  ref?: Ref<TextFieldHandle>;
}

export function TextField(props: TextFieldProps): ReactElement {
  const { label, error, hint, password, style, ...input } = props;
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const { focused, handlers } = useFocus(input);
  const [revealed, setRevealed] = useState(false);
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      <Text aria-hidden variant="caption" strong>
        {label}
      </Text>
      <View style={[styles.frame, focused && styles.focused, Boolean(error) && styles.invalid]}>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.muted}
          secureTextEntry={password && !revealed}
          {...input}
          {...handlers}
          style={[styles.input, input.multiline && styles.multiline, style]}
        />
        {password && (
          <IconButton
            icon={revealed ? 'eye-off-outline' : 'eye-outline'}
            label={revealed ? 'Hide password' : 'Show password'}
            size={22}
            tone="muted"
            onPress={() => setRevealed(!revealed)}
          />
        )}
      </View>
      {Boolean(error) && (
        <Text role="alert" variant="caption" tone="danger">
          {error}
        </Text>
      )}
      {!error && Boolean(hint) && (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  field: { gap: 6 },
  frame: {
    minHeight: size.control,
    flexDirection: 'row',
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  focused: { borderColor: colors.brand, boxShadow: `0 0 0 1px ${colors.brand}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
  input: { ...inputStyle, paddingHorizontal: 14, color: colors.text },
  multiline: {
    minHeight: 120,
    paddingVertical: space.md,
    lineHeight: scalable(24),
    textAlignVertical: 'top',
  },
}));
