import type { ReviewFilter } from '@lectern/offline/review';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { SyncNotices } from '@/features/course';
import { StateView, type StateViewProps } from '@/ui';

const EMPTY_FILTERS: Record<ReviewFilter, Omit<StateViewProps, 'kind'>> = {
  due: {
    icon: 'checkmark-done-outline',
    title: 'All caught up',
    message: 'Items come back here when it is time to see them again.',
  },
  all: {
    icon: 'bookmark-outline',
    title: 'Nothing to review yet',
    message: 'Add classes or missed questions to review them here.',
  },
  reviewed: {
    icon: 'repeat-outline',
    title: 'Nothing reviewed yet',
    message: 'Start a review, or mark an item reviewed.',
  },
  classes: {
    icon: 'play-outline',
    title: 'No classes',
    message: 'While you watch a class, tap "Add to review list".',
  },
  questions: {
    icon: 'help-outline',
    title: 'No questions',
    message: 'After a quiz, add the questions that you missed.',
  },
};

export function EmptyList(): ReactElement {
  const action = { label: 'Go to your course', onPress: () => router.navigate('/course') };
  return (
    <>
      <SyncNotices />
      <StateView kind="empty" {...EMPTY_FILTERS.all} action={action} />
    </>
  );
}

interface NoRowsProps {
  filter: ReviewFilter;
  query: string;
  onShowAll: () => void;
  onClearSearch: () => void;
}

/** Says why the list shows nothing, and offers the way to more. */
export function NoRows({ filter, query, onShowAll, onClearSearch }: NoRowsProps): ReactElement {
  const showAll = filter === 'all' ? undefined : { label: 'Show all', onPress: onShowAll };
  if (query.trim() === '')
    return <StateView kind="empty" {...EMPTY_FILTERS[filter]} action={showAll} />;
  return (
    <StateView
      kind="empty"
      icon="search-outline"
      title="No matches"
      message={showAll ? 'Try other words, or look in the whole list.' : 'Try other words.'}
      action={showAll ?? { label: 'Show the whole list', onPress: onClearSearch }}
    />
  );
}
