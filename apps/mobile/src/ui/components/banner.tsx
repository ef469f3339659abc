import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { fillOf } from '../theme/cached-styles';
import { useTheme } from '../theme/theme-context';
import type { Tint } from '../theme/themes';
import { radius, space } from '../theme/tokens';
import { useLargeText } from '../theme/use-large-text';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';
import { useAnnouncement } from './use-announcement';

export interface Action {
  label: string;
  onPress: () => void;
}

export interface BannerProps {
  title?: string;
  message: string;
  tint?: Tint;
  icon?: IconName;
  action?: Action;
}

const ICONS: Record<Tint, IconName> = {
  neutral: 'information-circle-outline',
  brand: 'checkmark-circle-outline',
  due: 'alert-circle-outline',
  danger: 'alert-circle-outline',
};

/** A notice that stays on the screen while it holds. */
export function Banner(props: BannerProps): ReactElement {
  const { title, message, tint = 'neutral', icon = ICONS[tint], action } = props;
  const { fill, ink } = useTheme().tints[tint];
  const stacked = useLargeText();
  const urgent = tint === 'danger';
  useAnnouncement(urgent ? [title, message].filter(Boolean).join('. ') : null);
  return (
    <View
      role={urgent ? 'alert' : 'status'}
      aria-live={urgent ? undefined : 'polite'}
      style={[styles.banner, fillOf(fill)]}
    >
      <View style={[styles.notice, stacked && styles.wholeLine]}>
        {!stacked && <Icon name={icon} size={20} color={ink} />}
        <View style={styles.words}>
          {Boolean(title) && (
            <Text variant="label" color={ink}>
              {title}
            </Text>
          )}
          <Text variant="caption" color={ink}>
            {message}
          </Text>
        </View>
      </View>
      {action && (
        <Touchable onPress={action.onPress} style={[styles.action, stacked && styles.under]}>
          <Text variant="label" color={ink} style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The action moves under the words when the two do not fit side by side.
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: space.md,
    paddingHorizontal: 14,
    borderRadius: radius.lg,
  },
  notice: { flexGrow: 1, flexBasis: 210, flexDirection: 'row', gap: 10, paddingVertical: space.md },
  wholeLine: { flexBasis: '100%' },
  words: { flex: 1, gap: space.xxs },
  action: { maxWidth: '100%', alignItems: 'center', justifyContent: 'center' },
  under: { paddingBottom: space.md },
  actionLabel: { textDecorationLine: 'underline' },
});
