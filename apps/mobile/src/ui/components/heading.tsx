import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTextScale } from '../theme/text-size';
import { LARGE_TEXT, space } from '../theme/tokens';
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

export function ScreenTitle({ title, overline, caption, actions }: ScreenTitleProps): ReactElement {
  // Twice the display size would break single words across lines on a phone.
  const variant = useTextScale() > LARGE_TEXT ? 'title' : 'display';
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
      {actions}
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
  caption: { marginTop: space.xs },
  section: { marginTop: space.xs },
});
