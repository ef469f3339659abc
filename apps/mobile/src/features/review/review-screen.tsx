import type { ReviewEntry } from '@lectern/offline/review';
import { observer } from 'mobx-react-lite';
import { type ReactElement, useState } from 'react';
import { CoursePending } from '@/features/course';
import { useEngine } from '@/shell';
import { Screen, StateView } from '@/ui';
import { EntryList } from './entry-list';
import { EntrySheet } from './entry-sheet';
import { EmptyList } from './no-rows';

export const ReviewScreen = observer(function ReviewScreen(): ReactElement {
  const { review } = useEngine();
  const [chosen, setChosen] = useState<ReviewEntry | null>(null);
  return (
    <>
      <Contents onOptions={setChosen} />
      {chosen && (
        <EntrySheet entry={review.entryOf(chosen.item) ?? chosen} onClose={() => setChosen(null)} />
      )}
    </>
  );
});

const Contents = observer(function Contents(props: {
  onOptions: (entry: ReviewEntry) => void;
}): ReactElement {
  const { course, review } = useEngine();
  const titled = (state: ReactElement): ReactElement => <Screen title="Review">{state}</Screen>;
  if (!course.outline) return titled(<CoursePending />);
  if (review.items.length === 0) return titled(<EmptyList />);
  if (!review.ready) return titled(<StateView kind="loading" />);
  return (
    <Screen scroll={false}>
      <EntryList onOptions={props.onOptions} />
    </Screen>
  );
});
