import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { EnrolmentEnded } from '@/features/enrolment';
import { attempt } from '@/features/saving';
import { useEngine } from '@/shell';
import { Banner, plural } from '@/ui';

/** What the student should know before studying: enrolment, connection and unsent work. */
export const SyncNotices = observer(function SyncNotices(): ReactElement {
  const engine = useEngine();
  const { device, queue, sync } = engine;
  const { notSynced, refusals, unsent } = queue;
  const [stuck] = notSynced;
  const [refusal] = refusals;

  return (
    <>
      <EnrolmentEnded about="classes" />
      {device.offline && (
        <Banner
          icon="cloud-offline-outline"
          title="You're offline"
          message={
            unsent.length > 0
              ? `${plural(unsent.length, 'change')} saved on this phone will sync when you reconnect.`
              : 'Downloaded classes still play.'
          }
        />
      )}
      {!device.offline && !stuck && sync.failure && (
        <Banner
          icon="sync-outline"
          title="Couldn't check for updates"
          message={sync.failure.message}
          action={{ label: 'Try again', onPress: () => void sync.runNow() }}
        />
      )}
      {stuck && (
        <Banner
          tint="due"
          icon="sync-outline"
          title={`${plural(notSynced.length, 'change')} not synced`}
          message={`Kept on this phone: ${queue.describe(stuck)}${andOthers(notSynced.length)}.`}
          action={{ label: 'Retry', onPress: () => attempt(engine, queue.retry()) }}
        />
      )}
      {refusal && (
        <Banner
          tint="danger"
          title={`Not saved: ${refusal.subject}`}
          message={refusal.message}
          action={{
            label: refusals.length > 1 ? `Next (${refusals.length - 1} more)` : 'Dismiss',
            onPress: () => attempt(engine, queue.dismiss(refusal)),
          }}
        />
      )}
    </>
  );
});

function andOthers(count: number): string {
  return count > 1 ? `, and ${count - 1} more` : '';
}
