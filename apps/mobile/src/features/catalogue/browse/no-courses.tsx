import { type Browsed, type Filters, isFiltered } from '@lectern/offline/catalogue';
import type { ReactElement } from 'react';
import { plural, StateView } from '@/ui';
import { CLEARED } from './filter-controls';

interface NoCoursesProps {
  filters: Filters;
  browsed: Browsed;
  onChange: (changes: Partial<Filters>) => void;
}

/** Says why the list is empty, and offers the smallest change that would fill it. */
export function NoCourses({ filters, browsed, onChange }: NoCoursesProps): ReactElement {
  if (browsed.preparing) return <StateView kind="loading" title="Getting search ready" />;
  if (!isFiltered(filters)) {
    return (
      <StateView
        kind="empty"
        title="No courses yet"
        message="Courses will appear here once your college publishes them."
      />
    );
  }
  const elsewhere = filters.query.trim() !== '' && browsed.found > 0;
  return (
    <StateView
      kind="empty"
      icon="search"
      title="No courses match"
      message={
        elsewhere
          ? `Your search finds ${plural(browsed.found, 'course')} at other levels or in other areas.`
          : 'Try fewer words, or another level or area.'
      }
      action={
        elsewhere
          ? { label: 'Search everywhere', onPress: () => onChange({ level: null, areas: [] }) }
          : { label: 'Show all courses', onPress: () => onChange(CLEARED) }
      }
    />
  );
}
