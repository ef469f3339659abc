import { type Browsed, type Filters, isFiltered } from '@lectern/offline/catalogue';
import { memo, type ReactElement, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, plural, space, Text, useAfterPaint, useIsNarrow } from '@/ui';
import { AreaChips } from './area-chips';
import { AreaSheet } from './area-sheet';
import { LevelChoice } from './level-choice';

export const CLEARED: Partial<Filters> = { query: '', level: null, areas: [] };

interface FilterControlsProps {
  filters: Filters;
  browsed: Browsed;
  onChange: (changes: Partial<Filters>) => void;
}

/** Level, areas and order, each choice with the number of courses that it would give. */
export function FilterControls({ filters, browsed, onChange }: FilterControlsProps): ReactElement {
  const { courses } = browsed;
  // After a keystroke the courses are drawn first, and the controls catch up a frame later.
  const { levels, areas, preparing } = useAfterPaint(browsed);
  const filtered = useAfterPaint(isFiltered(filters));
  const [choosing, setChoosing] = useState(false);
  const chosen = filters.areas;

  const openSheet = useCallback(() => setChoosing(true), []);
  const toggle = useCallback(
    (name: string) =>
      onChange({
        areas: chosen.includes(name) ? chosen.filter((other) => other !== name) : [...chosen, name],
      }),
    [chosen, onChange],
  );

  return (
    <>
      <LevelChoice level={filters.level} counts={preparing ? null : levels} onChange={onChange} />
      <AreaChips {...{ areas, chosen }} onToggle={toggle} onShowAll={openSheet} />
      <View style={styles.summary}>
        <Text
          testID="course-count"
          aria-live="polite"
          variant="caption"
          tone="muted"
          style={styles.count}
        >
          {browsed.preparing ? 'Searching' : plural(courses.length, 'course')}
        </Text>
        <ListActions byTitle={filters.sort === 'title'} {...{ filtered, onChange }} />
      </View>
      {choosing && (
        <AreaSheet
          {...{ areas, chosen }}
          shown={courses.length}
          onToggle={toggle}
          onClear={() => onChange({ areas: [] })}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}

const ListActions = memo(function ListActions(props: {
  byTitle: boolean;
  filtered: boolean;
  onChange: FilterControlsProps['onChange'];
}): ReactElement {
  const { byTitle, filtered, onChange } = props;
  // The full label would wrap on a narrow phone, and push the courses down.
  const narrow = useIsNarrow();
  const look = { compact: true, variant: 'quiet', style: styles.button } as const;
  return (
    <>
      <Button
        {...look}
        icon="swap-vertical"
        label={byTitle ? 'Title' : 'Best match'}
        aria-label={
          byTitle ? 'Sorted by title. Sort by best match' : 'Sorted by best match. Sort by title'
        }
        onPress={() => onChange({ sort: byTitle ? 'match' : 'title' })}
      />
      {filtered && (
        <Button
          {...look}
          label={narrow ? 'Clear' : 'Clear filters'}
          aria-label="Clear filters"
          onPress={() => onChange(CLEARED)}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.lg,
    marginVertical: -space.sm,
  },
  count: { flexGrow: 1 },
  button: { gap: space.xs, paddingHorizontal: 0 },
});
