import { type Level, levelSchema } from '@lectern/domain';
import { type Browsed, type Filters, isFiltered } from '@lectern/offline/catalogue';
import { type ReactElement, useCallback, useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  formatCount,
  formatLevel,
  plural,
  Segmented,
  space,
  Text,
  LARGE_TEXT,
  useTextScale,
} from '@/ui';
import { AreaChips } from './area-chips';
import { AreaSheet } from './area-sheet';

export const CLEARED: Partial<Filters> = { query: '', level: null, areas: [] };

interface FilterControlsProps {
  filters: Filters;
  browsed: Browsed;
  onChange: (changes: Partial<Filters>) => void;
}

/** Level, areas and order, each choice with the number of courses that it would give. */
export function FilterControls({ filters, browsed, onChange }: FilterControlsProps): ReactElement {
  const { levels, courses, preparing } = browsed;
  // After a keystroke the courses are drawn first, and the chips a frame later.
  const areas = useDeferredValue(browsed.areas);
  const [choosing, setChoosing] = useState(false);
  const chosen = filters.areas;
  // At large text sizes the segments stack, and each then has room for its count.
  const beforeCount = useTextScale() <= LARGE_TEXT ? '\n' : ' ';
  const byTitle = filters.sort === 'title';

  const openSheet = useCallback(() => setChoosing(true), []);
  const toggle = useCallback(
    (name: string) =>
      onChange({
        areas: chosen.includes(name) ? chosen.filter((other) => other !== name) : [...chosen, name],
      }),
    [chosen, onChange],
  );
  const segment = (
    value: Level | null,
    name: string,
    count: number,
  ): { value: Level | null; label: string } => ({
    value,
    label: `${name}${beforeCount}${preparing ? '…' : formatCount(count)}`,
  });

  return (
    <>
      <Segmented
        label="Level"
        value={filters.level}
        options={[
          segment(null, 'All', levels.undergraduate + levels.postgraduate),
          ...levelSchema.options.map((level) => segment(level, formatLevel(level), levels[level])),
        ]}
        onChange={(level) => onChange({ level })}
      />
      <AreaChips {...{ areas, chosen }} onToggle={toggle} onShowAll={openSheet} />
      <View style={styles.summary}>
        <Text
          testID="course-count"
          aria-live="polite"
          variant="caption"
          tone="muted"
          style={styles.count}
        >
          {preparing ? 'Searching' : plural(courses.length, 'course')}
        </Text>
        <Button
          compact
          variant="quiet"
          icon="swap-vertical"
          label={byTitle ? 'Title' : 'Best match'}
          aria-label={
            byTitle ? 'Sorted by title. Sort by best match' : 'Sorted by best match. Sort by title'
          }
          onPress={() => onChange({ sort: byTitle ? 'match' : 'title' })}
          style={styles.button}
        />
        {isFiltered(filters) && (
          <Button
            compact
            variant="quiet"
            label="Clear filters"
            onPress={() => onChange(CLEARED)}
            style={styles.button}
          />
        )}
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
