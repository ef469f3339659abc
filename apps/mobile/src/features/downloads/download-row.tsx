import type { Download } from '@lectern/offline/downloads';
import { router } from 'expo-router';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { attempt } from '@/features/saving';
import { useEngine } from '@/shell';
import {
  IconButton,
  ListRow,
  type ListRowProps,
  ProgressBar,
  space,
  Text,
  useLargeText,
  withFact,
} from '@/ui';
import { DownloadControl } from './class-controls';
import { standingOf } from './standing';
import { describeExpiry, describeSize, describeTimeLeft, explain, percentDone } from './words';

interface RowProps {
  classId: string;
}

/** The caption before it already gives the percentage. */
function statusInQueue(download: Download): ListRowProps['status'] {
  const standing = standingOf(download);
  if (download.state === 'paused') return { text: 'Paused', tone: 'muted' };
  if (download.state !== 'downloading' || percentDone(download) === 100) return standing;
  const { secondsLeft } = download;
  return secondsLeft ? { text: describeTimeLeft(secondsLeft), tone: 'muted' } : null;
}

export const QueueRow = observer(function QueueRow({ classId }: RowProps): ReactElement | null {
  const engine = useEngine();
  const largeText = useLargeText();
  const download = engine.downloads.of(classId);
  if (!download) return null;
  const { title, state } = download;
  return (
    <ListRow
      testID={`download-${classId}`}
      title={title}
      caption={describeSize(download)}
      status={statusInQueue(download)}
      trailing={
        <View style={!largeText && styles.sideBySide}>
          <DownloadControl classId={classId} />
          <IconButton
            icon="close"
            size={22}
            tone="muted"
            label={`Cancel ${title}`}
            onPress={() => attempt(engine, engine.downloads.cancel([classId]))}
          />
        </View>
      }
    >
      <View style={styles.progress}>
        <ProgressBar percent={percentDone(download)} label={`${title} downloaded`} />
        {state === 'failed' && (
          <Text variant="caption" tone="muted">
            {explain(download)}
          </Text>
        )}
      </View>
    </ListRow>
  );
});

export const CopyRow = observer(function CopyRow(
  props: RowProps & { onOptions: (classId: string) => void },
): ReactElement | null {
  const { classId, onOptions } = props;
  const { course, downloads } = useEngine();
  const download = downloads.of(classId);
  if (!download?.copy) return null;
  const { title, copy } = download;
  const outline = course.classById(classId);
  const discipline = outline && course.disciplineById(outline.disciplineId);
  return (
    <ListRow
      testID={`download-${classId}`}
      title={title}
      caption={withFact(discipline?.title ?? 'No longer in your course', describeSize(download))}
      onPress={outline ? () => router.push(`/class/${classId}`) : () => onOptions(classId)}
      trailing={
        <IconButton
          icon="ellipsis-horizontal"
          size={22}
          tone="muted"
          label={`Options for ${title}`}
          onPress={() => onOptions(classId)}
        />
      }
    >
      <Text variant="caption" tone="muted" style={styles.expiry}>
        <Text tone={copy.validity === 'valid' ? 'muted' : 'due'} strong={copy.validity !== 'valid'}>
          {describeExpiry(copy)}
        </Text>
        {copy.updateAvailable && ' · '}
        {copy.updateAvailable && (
          <Text tone="due" strong>
            Update available
          </Text>
        )}
      </Text>
    </ListRow>
  );
});

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row' },
  progress: { gap: space.sm },
  // The expiry is a second line of the caption, not a part set off from it.
  expiry: { marginTop: -6 },
});
