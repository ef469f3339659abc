import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useEngine } from '@/shell';
import { StateView } from '@/ui';

/** Stands in for the course until its first copy has reached this phone. */
export const CoursePending = observer(function CoursePending(): ReactElement {
  const { sync } = useEngine();
  const { failure } = sync;
  if (!failure) return <StateView kind="loading" title="Getting your course" />;
  const offline = failure.kind === 'offline';
  return (
    <StateView
      kind={offline ? 'offline' : 'error'}
      title={offline ? "You're offline" : "Couldn't get your course"}
      message={offline ? 'Connect once, and your course will stay on this phone.' : failure.message}
      action={{ label: 'Try again', onPress: () => void sync.runNow() }}
    />
  );
});
