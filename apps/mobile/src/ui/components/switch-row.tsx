import type { ReactElement } from 'react';
import { Platform, StyleSheet, Switch, View } from 'react-native';
import { useTheme } from '../theme/theme-context';
import { space } from '../theme/tokens';
import { Text } from './text';
import { Touchable } from './touchable';

export interface SwitchRowProps {
  title: string;
  caption?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** A setting that is on or off, for a flush card. The whole row is the switch. */
export function SwitchRow(props: SwitchRowProps): ReactElement {
  const { title, caption, value, onChange, disabled } = props;
  return (
    <Touchable
      role="switch"
      aria-label={title}
      aria-checked={value}
      accessibilityHint={caption}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <View style={styles.words}>
        <Text variant="heading">{title}</Text>
        {Boolean(caption) && (
          <Text variant="caption" tone="muted">
            {caption}
          </Text>
        )}
      </View>
      <View aria-hidden style={styles.indicator}>
        <Indicator on={value} />
      </View>
    </Touchable>
  );
}

function Indicator({ on }: { on: boolean }): ReactElement {
  const { colors } = useTheme();
  const track = { true: colors.accent, false: colors.outline };
  if (Platform.OS !== 'web') {
    return <Switch value={on} trackColor={track} thumbColor={colors.onPrimary} />;
  }
  // The web's Switch holds an input, which would be a second control inside the row.
  return (
    <View style={[styles.track, on && styles.on, { backgroundColor: track[`${on}`] }]}>
      <View style={[styles.thumb, { backgroundColor: colors.onPrimary }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: 14,
  },
  words: { flex: 1 },
  indicator: { pointerEvents: 'none' },
  track: { width: 48, padding: 3, borderRadius: 14 },
  on: { alignItems: 'flex-end' },
  thumb: { width: 22, height: 22, borderRadius: 11 },
});
