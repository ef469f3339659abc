import type { CourseOutline } from '@lectern/domain';
import { observer } from 'mobx-react-lite';
import { type ReactElement, useCallback, useMemo, useState } from 'react';
import { Marked, useSearch } from '@/features/search';
import { useEngine } from '@/shell';
import {
  Chip,
  ChipRow,
  List,
  Screen,
  ScreenTitle,
  SearchField,
  SectionTitle,
  StateView,
  withFact,
} from '@/ui';
import { ClassRow } from './class-row';
import { describeCompletion } from './completion';
import { CoursePending } from './course-pending';
import { COURSE_ROWS, type CourseRow, NO_FILTERS, rowsOf, rowsToShow } from './course-rows';
import { DisciplineRow } from './discipline-row';
import { NoClasses } from './no-classes';

export const CourseScreen = observer(function CourseScreen(): ReactElement {
  const { outline } = useEngine().course;
  if (outline) return <CourseList course={outline} />;
  return (
    <Screen title="Course">
      <CoursePending />
    </Screen>
  );
});

const CourseList = observer(function CourseList(props: { course: CourseOutline }): ReactElement {
  const { course } = props;
  const engine = useEngine();
  const [query, setQuery] = useState('');
  const [filters, setFilters] = useState(NO_FILTERS);
  const rows = useMemo(() => rowsOf(course), [course]);
  const { documents, marks, preparing, prepare } = useSearch(rows, COURSE_ROWS, query);
  const searching = query.trim() !== '';

  const renderRow = useCallback(
    (row: CourseRow): ReactElement => {
      if (row.kind === 'heading') return <SectionTitle>{row.discipline.title}</SectionTitle>;
      const { title } = row.kind === 'class' ? row.outline : row.discipline;
      const marked = searching ? <Marked text={title} marks={marks} /> : undefined;
      if (row.kind !== 'class') return <DisciplineRow discipline={row.discipline} title={marked} />;
      return <ClassRow outline={row.outline} title={marked} withDiscipline={searching} />;
    },
    [searching, marks],
  );

  function showAll(): void {
    setQuery('');
    setFilters(NO_FILTERS);
  }

  function emptyState(): ReactElement {
    if (rows.length === 0) return <NoClasses />;
    if (preparing) return <StateView kind="loading" title="Searching" />;
    return (
      <StateView
        kind="empty"
        icon="search-outline"
        title="Nothing matches"
        message={
          searching ? 'Try other words, or fewer filters.' : 'No class passes these filters.'
        }
        action={{ label: 'Show the whole course', onPress: showAll }}
      />
    );
  }

  return (
    <Screen scroll={false}>
      <List
        topmost
        data={rowsToShow(documents, { ...filters, searching }, engine)}
        keyExtractor={COURSE_ROWS.keyOf}
        getItemType={kindOf}
        renderItem={renderRow}
        empty={emptyState()}
        header={
          <>
            <CourseTitle title={course.title} />
            <SearchField
              placeholder="Search your classes"
              value={query}
              onChangeText={setQuery}
              onFocus={prepare}
            />
            <ChipRow>
              <Chip
                label="Unfinished"
                selected={filters.unfinished}
                onPress={() => setFilters({ ...filters, unfinished: !filters.unfinished })}
              />
              <Chip
                label="Downloaded"
                selected={filters.downloaded}
                onPress={() => setFilters({ ...filters, downloaded: !filters.downloaded })}
              />
            </ChipRow>
          </>
        }
      />
    </Screen>
  );
});

const kindOf = ({ kind }: CourseRow): string => kind;

const CourseTitle = observer(function CourseTitle({ title }: { title: string }): ReactElement {
  const { overall } = useEngine().progress;
  return <ScreenTitle title="Course" caption={withFact(title, describeCompletion(overall))} />;
});
