import type { Failure } from '@lectern/offline';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useEngine } from '@/shell';
import { StateView } from '@/ui';

interface NoContentProps {
  /** Null while it is being read. */
  failure: Failure | null;
  /** What is missing, such as "the questions". */
  subject: string;
  onRetry: () => void;
}

/** Stands in for a part of a class that is on its way or out of reach. */
export const NoContent = observer(function NoContent(props: NoContentProps): ReactElement {
  const { failure, subject, onRetry } = props;
  const { enrolled } = useEngine().account;
  if (!failure) return <StateView kind="loading" title={`Getting ${subject}`} />;
  if (!enrolled) {
    const message = `Contact your college to enrol again and get ${subject}.`;
    return (
      <StateView
        kind="empty"
        icon="lock-closed-outline"
        title="For enrolled students"
        message={message}
      />
    );
  }
  const action = { label: 'Try again', onPress: onRetry };
  if (failure.kind === 'offline') {
    const message = `Connect to get ${subject}. Downloaded classes work anywhere.`;
    return <StateView kind="offline" title="You're offline" message={message} action={action} />;
  }
  return (
    <StateView
      kind="error"
      title={`Couldn't get ${subject}`}
      message={failure.message}
      action={failure.kind === 'refused' ? undefined : action}
    />
  );
});
