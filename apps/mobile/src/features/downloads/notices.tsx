import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { attempt } from '@/features/saving';
import { useEngine } from '@/shell';
import { Banner, plural } from '@/ui';
import { renew, request } from './actions';
import { describeShortage, explain, NETWORK_WAITS } from './words';

/** Why the queue stands still, and the way to go ahead. */
export const WaitNotice = observer(function WaitNotice(): ReactElement | null {
  const engine = useEngine();
  const { downloads } = engine;
  const waiting = downloads.queuedIds.flatMap((classId) => {
    const download = downloads.of(classId);
    if (download?.state !== 'queued' || download.wait.kind === 'turn') return [];
    return [{ download, kind: download.wait.kind }];
  });
  const [first] = waiting;
  if (!first) return null;

  const ids = waiting.map(({ download }) => download.classId);
  if (first.kind === 'retry') {
    const action = { label: 'Try now', onPress: () => attempt(engine, downloads.resume(ids)) };
    return (
      <Banner icon="cloud-offline-outline" message={explain(first.download)} action={action} />
    );
  }
  const { title, message, goAhead } = NETWORK_WAITS[first.kind];
  if (!goAhead) return <Banner icon="cloud-offline-outline" {...{ title, message }} />;
  const action = { label: goAhead, onPress: () => attempt(engine, downloads.goAhead(ids)) };
  return <Banner tint="due" icon="wifi" {...{ title, message, action }} />;
});

/** What to see to before a trip: copies that run out or are outdated, and a lack of space. */
export const CopyNotices = observer(function CopyNotices(): ReactElement {
  const engine = useEngine();
  const { downloads } = engine;
  const { doneIds, shortageAhead } = downloads;
  const lapsing = doneIds.filter((id) => {
    const copy = downloads.of(id)?.copy;
    return copy?.renewable && copy.validity !== 'valid';
  });
  const expired = lapsing.filter((id) => !downloads.playsOffline(id));
  const outdated = doneIds.filter((id) => downloads.of(id)?.copy?.updateAvailable);
  return (
    <>
      {lapsing.length > 0 && (
        <Banner
          tint="due"
          icon="time-outline"
          title={
            expired.length > 0
              ? `${plural(expired.length, 'download has', 'downloads have')} expired`
              : `${plural(lapsing.length, 'download expires', 'downloads expire')} soon`
          }
          message="Renewing needs a connection, but fetches no video."
          action={{ label: 'Renew', onPress: () => renew(engine, lapsing) }}
        />
      )}
      {outdated.length > 0 && (
        <Banner
          icon="refresh"
          message={`${plural(outdated.length, 'class has', 'classes have')} changed since you downloaded.`}
          action={{ label: 'Update', onPress: () => request(engine, outdated) }}
        />
      )}
      {shortageAhead && (
        <Banner
          tint="due"
          title="Your next class is not downloaded"
          message={describeShortage(shortageAhead)}
        />
      )}
    </>
  );
});
