import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../theme/tokens';
import { useLargeText } from '../theme/use-large-text';
import { Text } from './text';

export interface ScreenTitleProps {
  title: string;
  /** A small line above the title. */
  overline?: string;
  /** A small line under the title. */
  caption?: string;
  /** Controls at the right of the title. */
  actions?: ReactNode;
}

const LONG_TITLE = 36;

export function ScreenTitle({ title, overline, caption, actions }: ScreenTitleProps): ReactElement {
  // At the display size, large text breaks words and a long name takes a third of the screen.
  const variant = useLargeText() || title.length > LONG_TITLE ? 'title' : 'display';
  return (
    <View style={styles.row}>
      <View style={styles.words}>
        {Boolean(overline) && (
          <Text variant="caption" tone="muted">
            {overline}
          </Text>
        )}
        <Text role="heading" variant={variant}>
          {title}
        </Text>
        {Boolean(caption) && (
          <Text variant="caption" tone="muted" style={styles.caption}>
            {caption}
          </Text>
        )}
      </View>
      {Boolean(actions) && <View style={styles.actions}>{actions}</View>}
    </View>
  );
}

export function SectionTitle({ children }: { children: string }): ReactElement {
  return (
    <Text role="heading" aria-level={2} variant="heading" style={styles.section}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingBottom: space.xs },
  words: { flex: 1 },
  // Controls are taller than the title, which must not move when they appear.
  actions: { flexDirection: 'row', marginVertical: -space.sm },
  caption: { marginTop: space.xs },
  section: { marginTop: space.xs },
});
