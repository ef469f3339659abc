import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { makeStyles } from '../theme/theme-context';
import { radius, space } from '../theme/tokens';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

export interface ChipProps {
  label: string;
  onPress: () => void;
  /** Left out for a chip that only opens something; it is then a plain button. */
  selected?: boolean;
  /** `radio` where only one chip of the row can be on. */
  role?: 'checkbox' | 'radio';
  icon?: IconName;
  'aria-label'?: string;
}

export function Chip(props: ChipProps): ReactElement {
  const { label, selected, role = 'checkbox', icon, ...rest } = props;
  const styles = useStyles();
  const tone = selected ? 'onPrimary' : 'text';
  return (
    <Touchable
      {...rest}
      role={selected === undefined ? 'button' : role}
      aria-checked={selected}
      style={[styles.chip, selected && styles.selected]}
    >
      {icon && <Icon name={icon} size={16} tone={tone} />}
      <Text variant="caption" strong tone={tone} numberOfLines={1}>
        {label}
      </Text>
    </Touchable>
  );
}

/** A line of chips that scrolls sideways, out to the edges of the screen. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.chips}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg },
  chips: { gap: space.sm, paddingHorizontal: space.lg },
}));
