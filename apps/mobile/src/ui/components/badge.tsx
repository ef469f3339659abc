import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { fillOf } from '../theme/cached-styles';
import { useTheme } from '../theme/theme-context';
import type { Tint } from '../theme/themes';
import { radius, space } from '../theme/tokens';
import { Text } from './text';

export function Badge({ label, tint = 'due' }: { label: string; tint?: Tint }): ReactElement {
  const { fill, ink } = useTheme().tints[tint];
  return (
    <View style={[styles.badge, fillOf(fill)]}>
      <Text variant="small" color={ink}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.sm,
  },
});
