import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../theme/tokens';
import { useLargeText } from '../theme/use-large-text';
import { Card } from './card';
import { Icon } from './icon';
import { Text, type Tone } from './text';
import { Touchable } from './touchable';

export interface ListRowProps {
  title: ReactNode;
  caption?: ReactNode;
  /** Follows the caption after a dot, and is stressed unless its tone is `muted`. */
  status?: { text: string; tone: Tone } | null;
  leading?: ReactNode;
  /** Stands beside the row's button, so it may be a control of its own. */
  trailing?: ReactNode;
  chevron?: boolean;
  /** Goes under the caption: a bar or a badge. */
  children?: ReactNode;
  titleLines?: number;
  /** Leaves out the card, for rows that share one. */
  plain?: boolean;
  onPress?: () => void;
  'aria-label'?: string;
  testID?: string;
}

export function ListRow(props: ListRowProps): ReactElement {
  const { title, caption, status, leading, trailing, onPress } = props;
  // Large text needs the row's whole width, or long words break in the middle.
  const stacked = useLargeText() && Boolean(leading);
  const bodyStyle = [styles.body, Boolean(trailing) && styles.beforeTrailing];
  const body = (
    <>
      {!stacked && leading}
      <View style={styles.words}>
        {stacked && <View style={styles.above}>{leading}</View>}
        <Text variant="heading" numberOfLines={props.titleLines} style={styles.title}>
          {title}
        </Text>
        {Boolean(caption || status) && (
          <Text variant="caption" tone="muted">
            {caption}
            {caption && status ? ' · ' : null}
            {status && (
              <Text tone={status.tone} strong={status.tone !== 'muted'}>
                {status.text}
              </Text>
            )}
          </Text>
        )}
        {Boolean(props.children) && <View style={styles.extra}>{props.children}</View>}
      </View>
      {props.chevron && <Icon name="chevron-forward" size={18} tone="muted" />}
    </>
  );
  const row = (
    <>
      {onPress ? (
        <Touchable aria-label={props['aria-label']} onPress={onPress} style={bodyStyle}>
          {body}
        </Touchable>
      ) : (
        <View style={bodyStyle}>{body}</View>
      )}
      {Boolean(trailing) && <View style={styles.trailing}>{trailing}</View>}
    </>
  );
  const frame = { testID: props.testID, style: styles.row, children: row };
  return props.plain ? <View {...frame} /> : <Card flush {...frame} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: 14,
  },
  beforeTrailing: { paddingRight: 0 },
  words: { flex: 1 },
  // A right-to-left title would otherwise drift away from its caption.
  title: { textAlign: 'left' },
  above: { alignSelf: 'flex-start', marginBottom: space.xs },
  extra: { marginTop: 6 },
  trailing: { flexDirection: 'row', alignItems: 'center', paddingRight: 6, paddingLeft: space.xs },
});
