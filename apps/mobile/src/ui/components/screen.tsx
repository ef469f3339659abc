import type { Href } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { goBack } from '../go-back';
import { makeStyles } from '../theme/theme-context';
import { size, space } from '../theme/tokens';
import { IconButton } from './button';
import { ScreenTitle, type ScreenTitleProps } from './heading';

export interface ScreenProps extends Partial<ScreenTitleProps> {
  /** Shows a back button. A path says where it leads when a link opened this screen. */
  back?: true | Href;
  /** Replaces what the back button does. */
  onBack?: () => void;
  /** With `false` the children fill the screen without padding, as a `List` needs. */
  scroll?: boolean;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Fades the ground from green, as on the sign-in screens. */
  gradient?: boolean;
  children?: ReactNode;
  testID?: string;
}

/** The frame of a screen: clear of the notch, home bar and keyboard, and a column on tablets. */
export function Screen(props: ScreenProps): ReactElement {
  const { title, overline, caption, actions, back, scroll = true, footer, children } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const onBack = props.onBack ?? (back && (() => goBack(back === true ? '/' : back)));
  const heading = title !== undefined && (
    <ScreenTitle {...{ title, overline, caption }} actions={onBack ? null : actions} />
  );
  const safeArea = {
    paddingTop: insets.top,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <View
      testID={props.testID}
      style={[styles.screen, props.gradient && styles.gradient, safeArea]}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {onBack && (
          <View style={[styles.column, styles.bar]}>
            <IconButton icon="chevron-back" label="Back" onPress={onBack} />
            <View style={styles.actions}>{actions}</View>
          </View>
        )}
        {scroll ? (
          <ScrollView
            // A keyboard can scroll only what it can focus.
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.column, styles.content, !onBack && styles.top]}
          >
            {heading}
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.column, styles.fill]}>
            {heading && <View style={[styles.fixedTitle, !onBack && styles.top]}>{heading}</View>}
            {children}
          </View>
        )}
        {Boolean(footer) && <View style={[styles.column, styles.footer]}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = makeStyles(({ colors, tints }) => ({
  screen: { flex: 1, backgroundColor: colors.ground },
  gradient: {
    backgroundImage: `linear-gradient(170deg, ${tints.brand.fill}, ${colors.ground} 80%)`,
  },
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: size.column, alignSelf: 'center' },
  bar: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: space.xs,
    paddingTop: space.sm,
  },
  actions: { flexDirection: 'row', alignItems: 'center', flexShrink: 1 },
  content: { flexGrow: 1, gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.xxl },
  top: { paddingTop: space.xxl },
  fixedTitle: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  footer: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
}));
