import type { Failure } from '@lectern/offline';
import type { ReactElement } from 'react';
import { StateView } from '@/ui';

interface NotReachedProps {
  /** What is missing, such as "the catalogue". */
  what: string;
  /** Null while it is still on its way. */
  failure: Failure | null;
  onRetry: () => void;
}

/** Stands in for a part of the catalogue that has not reached this phone yet. */
export function NotReached({ what, failure, onRetry }: NotReachedProps): ReactElement {
  if (!failure) return <StateView kind="loading" title={`Getting ${what}`} />;
  const offline = failure.kind === 'offline';
  return (
    <StateView
      kind={offline ? 'offline' : 'error'}
      title={offline ? "You're offline" : `Couldn't get ${what}`}
      message={offline ? `Connect once, and ${what} will stay on this phone.` : failure.message}
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}
