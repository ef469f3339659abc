import { createContext, type ReactElement, type ReactNode, use } from 'react';
import { type ImageStyle, StyleSheet, type TextStyle, type ViewStyle } from 'react-native';
import { type Scheme, type Theme, themes } from './themes';

const ThemeContext = createContext(themes.light);

/** Sets the theme of its children: the whole app, or a part that is always dark. */
export function ThemeScope(props: { scheme: Scheme; children: ReactNode }): ReactElement {
  return <ThemeContext value={themes[props.scheme]}>{props.children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}

/**
 * Makes a hook that gives a style sheet in the current theme. Both are built at the start,
 * since on the web a rule that is added later restyles the whole page.
 * @example const useStyles = makeStyles(({ colors }) => ({ box: { borderColor: colors.border } }));
 */
export function makeStyles<const Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  describe: (theme: Theme) => Styles,
): () => Styles {
  const sheets = {
    light: StyleSheet.create(describe(themes.light)),
    dark: StyleSheet.create(describe(themes.dark)),
  };
  return function useStyles() {
    return sheets[useTheme().scheme];
  };
}
