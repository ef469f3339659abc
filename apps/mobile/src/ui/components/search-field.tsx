import type { ReactElement } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { makeStyles, useTheme } from '../theme/theme-context';
import { radius, size, space } from '../theme/tokens';
import { useLargeText } from '../theme/use-large-text';
import { IconButton } from './button';
import { Icon } from './icon';
import { inputStyle, useFocus } from './input';

export interface SearchFieldProps extends Omit<TextInputProps, 'style'> {
  /** Also the field's name for screen readers. Large text has room only for "Search". */
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps): ReactElement {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const { focused, handlers } = useFocus(props);
  const largeText = useLargeText();
  return (
    <View style={[styles.field, focused && styles.focused]}>
      <Icon name="search-outline" size={20} tone="muted" />
      <TextInput
        role="searchbox"
        aria-label={props.placeholder}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={2}
        maxLength={200}
        placeholderTextColor={colors.muted}
        {...props}
        {...handlers}
        placeholder={largeText ? 'Search' : props.placeholder}
        style={styles.input}
      />
      {props.value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          size={20}
          tone="muted"
          onPress={() => props.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  field: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 14,
    paddingRight: space.xs,
    borderRadius: radius.xl,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  focused: { borderColor: colors.brand },
  input: { ...inputStyle, color: colors.text },
}));
