import { type ReviewEntry, type ReviewFilter, reviewFilters } from '@lectern/offline/review';
import type { ReactElement } from 'react';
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
  const countOf = (filter: ReviewFilter): string =>
    formatCount(entries.filter(reviewFilters[filter]).length);
  return (
    <View role="radiogroup" aria-label="Show">
      <ChipRow>
        {CHIPS.map(({ filter, label, counted }) => (
          <Chip
            key={filter}
            role="radio"
            label={counted ? `${label} ${countOf(filter)}` : label}
            selected={filter === value}
            onPress={() => onChange(filter)}
          />
        ))}
      </ChipRow>
    </View>
  );
}
