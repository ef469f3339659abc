import type { Engine } from '@lectern/offline';
import { type Download, DOWNLOAD_DAYS } from '@lectern/offline/downloads';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { attempt } from '@/features/saving';
import { useEngine } from '@/shell';
import {
  formatBytes,
  ProgressBar,
  Sheet,
  SheetAction,
  type SheetActionProps,
  space,
  Text,
} from '@/ui';
import { renew, request } from './actions';
import { standingOf } from './standing';
import { describeExpiry, explain, NETWORK_WAITS, percentDone } from './words';

const WITHDRAWN = 'This class is no longer in your course, so it does not open.';

function choicesForCopy(engine: Engine, download: Download): (SheetActionProps | false)[] {
  const ids = [download.classId];
  return [
    download.copy?.updateAvailable === true && {
      label: 'Update',
      caption: 'The video is fetched only if it has changed',
      icon: 'refresh',
      onPress: () => request(engine, ids),
    },
    download.copy?.renewable === true && {
      label: 'Renew',
      caption: `Keep it for ${DOWNLOAD_DAYS} days from today`,
      icon: 'time-outline',
      onPress: () => renew(engine, ids),
    },
    {
      label: 'Delete download',
      caption: `Frees ${formatBytes(download.sizeBytes)}. Your progress stays.`,
      icon: 'trash-outline',
      danger: true,
      onPress: () => attempt(engine, engine.downloads.remove(ids)),
    },
  ];
}

function choicesForJob(engine: Engine, download: Download): (SheetActionProps | false)[] {
  const { downloads } = engine;
  const { state } = download;
  const ids = [download.classId];
  const wait = state === 'queued' ? download.wait.kind : null;
  const goAhead = (wait === 'wifi' || wait === 'unknown-network') && NETWORK_WAITS[wait].goAhead;
  const resume = (): void => attempt(engine, downloads.resume(ids));
  return [
    typeof goAhead === 'string' && {
      label: goAhead,
      caption: 'For this download only',
      icon: 'cellular',
      onPress: () => attempt(engine, downloads.goAhead(ids)),
    },
    downloads.isOnOffer(download.classId) &&
      (state === 'failed' || wait === 'retry') && {
        label: 'Try again',
        icon: 'refresh',
        onPress: resume,
      },
    state === 'paused' && { label: 'Resume', icon: 'play', onPress: resume },
    (state === 'queued' || state === 'downloading') && {
      label: 'Pause',
      icon: 'pause',
      onPress: () => attempt(engine, downloads.pause(ids)),
    },
    {
      label: download.copy ? 'Cancel update' : 'Cancel download',
      icon: 'close',
      danger: true,
      onPress: () => attempt(engine, downloads.cancel(ids)),
    },
  ];
}

interface DownloadSheetProps {
  classId: string;
  onClose: () => void;
}

/** One download's details and all that can be done with it. Mount it to open it. */
export const DownloadSheet = observer(function DownloadSheet(
  props: DownloadSheetProps,
): ReactElement | null {
  const engine = useEngine();
  const download = engine.downloads.of(props.classId);
  if (!download) return null;

  const done = download.state === 'done';
  const fact = done && download.copy ? describeExpiry(download.copy) : standingOf(download).text;
  const choices = (done ? choicesForCopy : choicesForJob)(engine, download);
  return (
    <Sheet visible title={download.title} onClose={props.onClose}>
      <View style={{ gap: space.sm, marginBottom: space.xs }}>
        <Text variant="label">{`${formatBytes(download.sizeBytes)} · ${fact}`}</Text>
        {!done && <ProgressBar percent={percentDone(download)} />}
        <Text variant="caption" tone="muted">
          {engine.course.classById(download.classId) ? explain(download) : WITHDRAWN}
        </Text>
      </View>
      {choices
        .filter((choice) => choice !== false)
        .map((choice) => (
          <SheetAction
            key={choice.label}
            {...choice}
            onPress={() => {
              props.onClose();
              choice.onPress();
            }}
          />
        ))}
    </Sheet>
  );
});
