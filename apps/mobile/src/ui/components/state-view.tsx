import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/theme-context';
import { space } from '../theme/tokens';
import type { Action } from './banner';
import { Button } from './button';
import type { IconName } from './icon';
import { IconTile } from './icon-tile';
import { Text } from './text';

const LOOKS = {
  empty: { icon: 'file-tray-outline', tint: 'brand' },
  offline: { icon: 'cloud-offline-outline', tint: 'neutral' },
  error: { icon: 'alert-circle-outline', tint: 'danger' },
} as const;

export interface StateViewProps {
  kind: 'loading' | keyof typeof LOOKS;
  title?: string;
  /** What to do next. */
  message?: string;
  icon?: IconName;
  action?: Action;
}

/** Stands in for content that is loading, empty, out of reach or broken. */
export function StateView({ kind, title, message, icon, action }: StateViewProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.state}>
      {kind === 'loading' ? (
        <ActivityIndicator aria-label={title ?? 'Loading'} size="large" color={colors.accent} />
      ) : (
        <IconTile icon={icon ?? LOOKS[kind].icon} tint={LOOKS[kind].tint} size={64} />
      )}
      <View aria-live="polite" style={styles.words}>
        {Boolean(title) && (
          <Text variant={kind === 'loading' ? 'heading' : 'title'} center>
            {title}
          </Text>
        )}
        {Boolean(message) && (
          <Text tone="muted" center>
            {message}
          </Text>
        )}
      </View>
      {action && <Button {...action} variant="soft" style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
    paddingHorizontal: space.lg,
    paddingVertical: space.xxxl,
  },
  words: { width: '100%', maxWidth: 360, gap: 6 },
  action: { maxWidth: '100%', paddingHorizontal: space.xxl },
});
