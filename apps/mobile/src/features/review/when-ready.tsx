import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { CoursePending } from '@/features/course';
import { useEngine } from '@/shell';
import { Screen, StateView } from '@/ui';
import { backToList } from './navigation';

/** Holds a screen back until the list can be read, as after a link that opens the app. */
export const WhenReady = observer(function WhenReady(props: { children: ReactNode }): ReactNode {
  const { course, review } = useEngine();
  if (course.outline && review.ready) return props.children;
  return (
    <Screen onBack={backToList}>
      {course.outline ? <StateView kind="loading" /> : <CoursePending />}
    </Screen>
  );
});
