import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, space, Text } from '@/ui';

/** The student's own note on an item. */
export function NoteLine({
  children,
  lines,
}: {
  children: ReactNode;
  lines?: number;
}): ReactElement {
  return (
    <View style={styles.note}>
      <Icon name="create-outline" size={18} tone="muted" />
      <Text variant="caption" numberOfLines={lines} style={styles.text}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: space.xs },
  text: { flex: 1 },
});
