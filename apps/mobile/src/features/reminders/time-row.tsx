import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TimePicker, type TimePickerProps } from '@/platform/time-picker';
import { space, Text } from '@/ui';

/** A time setting, for a flush card. The picker moves under its name when the two do not fit. */
export function TimeRow(props: TimePickerProps): ReactElement {
  return (
    <View style={styles.row}>
      <Text variant="heading" style={styles.name}>
        {props.label}
      </Text>
      <TimePicker {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  name: { flexShrink: 1 },
});
