import { router } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeCount } from '@/features/course';
import { describeDue, DueRemindersSheet } from '@/features/reminders';
import { useEngine } from '@/shell';
import { formatBytes, formatCount, plural, space } from '@/ui';
import { Tile } from './tile';

export function Tiles(): ReactElement {
  return (
    <View style={styles.tiles}>
      <ProgressTile />
      <DownloadsTile />
      <ReviewTile />
      <RemindersTile />
    </View>
  );
}

const ProgressTile = observer(function ProgressTile(): ReactElement {
  const { overall } = useEngine().progress;
  return (
    <Tile
      icon="stats-chart"
      tint="brand"
      subject="Progress"
      title={`${overall.percent}%`}
      caption={describeCount(overall)}
      onPress={() => router.push('/progress')}
    />
  );
});

const DownloadsTile = observer(function DownloadsTile(): ReactElement {
  const { count, totalBytes, queuedIds } = useEngine().downloads;
  const stored = count > 0 ? `${plural(count, 'class')}, ${formatBytes(totalBytes)}` : 'None yet';
  return (
    <Tile
      icon="download"
      tint="brand"
      title="Downloads"
      caption={queuedIds.length > 0 ? `${formatCount(queuedIds.length)} in the queue` : stored}
      onPress={() => router.push('/downloads')}
    />
  );
});

const ReviewTile = observer(function ReviewTile(): ReactElement {
  const { dueCount } = useEngine().review;
  return (
    <Tile
      icon="repeat"
      tint={dueCount > 0 ? 'due' : 'brand'}
      title={`${formatCount(dueCount)} to review`}
      caption={dueCount > 0 ? 'Due today' : 'Nothing due'}
      onPress={() => router.navigate('/review')}
    />
  );
});

const RemindersTile = observer(function RemindersTile(): ReactElement {
  const { due } = useEngine().reminders;
  const [open, setOpen] = useState(false);
  return (
    <>
      <Tile
        icon="notifications"
        tint={due.length > 0 ? 'due' : 'brand'}
        title={plural(due.length, 'reminder')}
        caption={describeDue(due)}
        onPress={() => setOpen(true)}
      />
      <DueRemindersSheet visible={open} onClose={() => setOpen(false)} />
    </>
  );
});

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
});
