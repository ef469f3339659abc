import { router } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { type ReactElement, useCallback, useMemo, useState } from 'react';
import { EnrolmentEnded } from '@/features/enrolment';
import { attempt } from '@/features/saving';
import { useEngine } from '@/shell';
import {
  Button,
  ConfirmSheet,
  formatBytes,
  List,
  plural,
  Screen,
  ScreenTitle,
  SectionTitle,
  StateView,
} from '@/ui';
import { CopyRow, QueueRow } from './download-row';
import { DownloadSettings } from './download-settings';
import { DownloadSheet } from './download-sheet';
import { CopyNotices, WaitNotice } from './notices';
import { QueueHeading } from './queue-heading';

interface Item {
  kind: 'queue-heading' | 'queued' | 'done-heading' | 'done';
  key: string;
}

function section(kind: 'queued' | 'done', heading: Item['kind'], classIds: string[]): Item[] {
  if (classIds.length === 0) return [];
  return [{ kind: heading, key: heading }, ...classIds.map((key) => ({ kind, key }))];
}

export const DownloadsScreen = observer(function DownloadsScreen(): ReactElement {
  const { queuedIds, doneIds } = useEngine().downloads;
  const [chosenId, setChosenId] = useState<string | null>(null);
  const items = useMemo(
    () => [
      ...section('queued', 'queue-heading', queuedIds),
      ...section('done', 'done-heading', doneIds),
    ],
    [queuedIds, doneIds],
  );
  const renderItem = useCallback(({ kind, key }: Item): ReactElement => {
    if (kind === 'queue-heading') return <QueueHeading />;
    if (kind === 'done-heading') return <SectionTitle>On this phone</SectionTitle>;
    if (kind === 'queued') return <QueueRow classId={key} />;
    return <CopyRow classId={key} onOptions={setChosenId} />;
  }, []);

  return (
    <Screen back scroll={false} actions={items.length > 0 && <DeleteAll />}>
      <List
        data={items}
        keyExtractor={({ key }) => key}
        getItemType={({ kind }) => kind}
        renderItem={renderItem}
        header={
          <>
            <Title />
            <EnrolmentEnded about="downloads" />
            <WaitNotice />
            <CopyNotices />
            <DownloadSettings />
          </>
        }
        empty={
          <StateView
            kind="empty"
            icon="download-outline"
            title="No downloads yet"
            message="Download a class or a whole discipline to study without a connection."
            action={{ label: 'See your course', onPress: () => router.dismissTo('/course') }}
          />
        }
      />
      {chosenId && <DownloadSheet classId={chosenId} onClose={() => setChosenId(null)} />}
    </Screen>
  );
});

const Title = observer(function Title(): ReactElement {
  const { count, totalBytes } = useEngine().downloads;
  const caption = `${plural(count, 'class')} · ${formatBytes(totalBytes)} used`;
  return <ScreenTitle title="Downloads" caption={caption} />;
});

const DeleteAll = observer(function DeleteAll(): ReactElement {
  const engine = useEngine();
  const { downloads } = engine;
  const [asking, setAsking] = useState(false);
  const queue = downloads.queuedIds.length > 0 ? ' and empties the queue' : '';
  return (
    <>
      <Button compact variant="quiet" label="Delete all" onPress={() => setAsking(true)} />
      <ConfirmSheet
        danger
        visible={asking}
        title="Delete all downloads?"
        message={`This frees ${formatBytes(downloads.totalBytes)}${queue}. Your progress and answers stay.`}
        confirmLabel="Delete all downloads"
        onClose={() => setAsking(false)}
        onConfirm={() => {
          setAsking(false);
          attempt(engine, downloads.removeAll());
        }}
      />
    </>
  );
});
