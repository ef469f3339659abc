import {
  groupByDiscipline,
  type ReviewEntry,
  type ReviewFilter,
  reviewFilters,
} from '@lectern/offline/review';
import { memo, type ReactElement, useCallback, useMemo, useState } from 'react';
import { SyncNotices } from '@/features/course';
import { type Searchable, useSearch } from '@/features/search';
import {
  IconButton,
  keyByPlace,
  List,
  ScreenTitle,
  SearchField,
  SectionTitle,
  StateView,
} from '@/ui';
import { DueCard } from './due-card';
import { EntryRow } from './entry-row';
import { FilterChips } from './filter-chips';
import { NoRows } from './no-rows';
import { useEntries } from './use-entries';
import { previewOfEntry } from './wording';

interface Heading {
  key: string;
  heading: string;
}

type Row = ReviewEntry | Heading;

const keyOf = ({ key }: Row): string => key;
const typeOf = (row: Row): string => ('heading' in row ? 'heading' : 'entry');

const ENTRIES: Searchable<ReviewEntry> = {
  keyOf,
  fieldsOf: (entry) => {
    const { title, code } = previewOfEntry(entry);
    const { item, subject, discipline } = entry;
    return [title, item.note, code, subject.outline?.title ?? '', discipline?.title ?? ''];
  },
};

function rowsOf(entries: readonly ReviewEntry[], filter: ReviewFilter): Row[] {
  return groupByDiscipline(entries.filter(reviewFilters[filter])).flatMap((group) => {
    const heading = group.discipline?.title ?? 'No longer in your course';
    return [{ key: group.discipline?.id ?? heading, heading }, ...group.entries];
  });
}

/** The list under its due card, filters and search. */
export const EntryList = memo(function EntryList(props: {
  onOptions: (entry: ReviewEntry) => void;
}): ReactElement {
  const { onOptions } = props;
  const entries = useEntries();
  const [filter, setFilter] = useState<ReviewFilter>(
    entries.some(reviewFilters.due) ? 'due' : 'all',
  );
  /** Null while the search field is closed. */
  const [query, setQuery] = useState<string | null>(null);
  const { documents, marks, preparing, prepare } = useSearch(entries, ENTRIES, query ?? '');
  const rows = useMemo(() => rowsOf(documents, filter), [documents, filter]);
  const renderRow = useCallback(
    (row: Row) =>
      'heading' in row ? (
        <SectionTitle>{row.heading}</SectionTitle>
      ) : (
        <EntryRow entry={row} marks={marks} onOptions={onOptions} />
      ),
    [marks, onOptions],
  );

  const openSearch = (): void => {
    setQuery('');
    setFilter('all');
  };

  const header = (
    <>
      <ScreenTitle
        title="Review"
        actions={
          query === null ? (
            <IconButton icon="search-outline" label="Search" onPress={openSearch} />
          ) : (
            <IconButton icon="close" label="Close search" onPress={() => setQuery(null)} />
          )
        }
      />
      <SyncNotices />
      {query === null ? (
        <DueCard entries={entries} />
      ) : (
        <SearchField
          autoFocus
          placeholder="Search your review list"
          value={query}
          onChangeText={setQuery}
          onFocus={prepare}
        />
      )}
      <FilterChips entries={documents} value={filter} onChange={setFilter} />
    </>
  );

  const empty = preparing ? (
    <StateView kind="loading" />
  ) : (
    <NoRows
      filter={filter}
      query={query ?? ''}
      onShowAll={() => setFilter('all')}
      onClearSearch={() => setQuery('')}
    />
  );

  return (
    <List
      topmost
      testID="review-list"
      data={rows}
      firstRows={6}
      keyExtractor={keyByPlace}
      getItemType={typeOf}
      renderItem={renderRow}
      header={header}
      empty={empty}
    />
  );
});
