import { type ReviewEntry, type ReviewFilter, reviewFilters } from '@lectern/offline/review';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Chip, ChipRow, formatCount } from '@/ui';

const CHIPS: { filter: ReviewFilter; label: string; counted?: true }[] = [
  { filter: 'due', label: 'Due', counted: true },
  { filter: 'all', label: 'All', counted: true },
  { filter: 'classes', label: 'Classes' },
  { filter: 'questions', label: 'Questions' },
  { filter: 'reviewed', label: 'Reviewed' },
];

interface FilterChipsProps {
  /** What the search has left. */
  entries: readonly ReviewEntry[];
  value: ReviewFilter;
  onChange: (filter: ReviewFilter) => void;
}

export function FilterChips({ entries, value, onChange }: FilterChipsProps): ReactElement {
  return (
    <View role="radiogroup" aria-label="Show">
      <ChipRow>
        {CHIPS.map((chip) => (
          <FilterChip
            key={chip.filter}
            {...chip}
            {...{ entries, onChange }}
            selected={chip.filter === value}
          />
        ))}
      </ChipRow>
    </View>
  );
}

type FilterChipProps = (typeof CHIPS)[number] &
  Omit<FilterChipsProps, 'value'> & { selected: boolean };

const FilterChip = memo(function FilterChip(props: FilterChipProps): ReactElement {
  const { filter, label, counted, entries, selected, onChange } = props;
  return (
    <Chip
      role="radio"
      label={
        counted ? `${label} ${formatCount(entries.filter(reviewFilters[filter]).length)}` : label
      }
      selected={selected}
      onPress={() => onChange(filter)}
    />
  );
});
