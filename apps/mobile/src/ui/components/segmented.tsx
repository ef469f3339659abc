import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles, useTheme } from '../theme/theme-context';
import { radius, space } from '../theme/tokens';
import { useLargeText } from '../theme/use-large-text';
import { Text } from './text';
import { Touchable } from './touchable';

interface Segment<Value> {
  value: Value;
  label: string;
  /** A small second line, such as a count. */
  detail?: string;
}

export interface SegmentedProps<Value> {
  /** What a screen reader calls the group. */
  label: string;
  options: readonly Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** `tab` where the segments switch between panels. */
  role?: 'radio' | 'tab';
}

export function Segmented<Value>(props: SegmentedProps<Value>): ReactElement {
  const { label, options, value, onChange, role = 'radio' } = props;
  const styles = useStyles();
  const { colors, tints } = useTheme();
  // Stacked segments have room for a detail beside the label.
  const stacked = useLargeText();
  return (
    <View role={role === 'tab' ? 'tablist' : 'radiogroup'} aria-label={label} style={styles.track}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role={role}
            {...(role === 'tab' ? { 'aria-selected': chosen } : { 'aria-checked': chosen })}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View style={[styles.face, stacked && styles.oneLine, chosen && styles.chosen]}>
              <Text
                variant="caption"
                strong={chosen}
                center
                color={chosen ? colors.text : tints.neutral.ink}
              >
                {option.label}
              </Text>
              {option.detail !== undefined && (
                <Text variant="small" center color={chosen ? tints.brand.ink : tints.neutral.ink}>
                  {option.detail}
                </Text>
              )}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  // Segments wrap onto more lines at large text sizes.
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.lg,
    backgroundColor: colors.sunken,
  },
  segment: { flexGrow: 1, maxWidth: '100%', padding: space.xs },
  face: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: 6,
    paddingVertical: space.xs,
    borderRadius: radius.md,
  },
  oneLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.sm },
  chosen: { backgroundColor: colors.raised },
}));
