import { router } from 'expo-router';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useEngine } from '@/shell';
import { Button, formatBytes, plural } from '@/ui';
import { request } from './actions';

const openDownloads = (): void => router.push('/downloads');

/** Downloads a discipline, or the rest of it, and shows the size first. */
export const DownloadDisciplineButton = observer(function DownloadDisciplineButton(props: {
  disciplineId: string;
}): ReactElement | null {
  const engine = useEngine();
  const { course, downloads } = engine;
  const classes = course.disciplineById(props.disciplineId)?.classes ?? [];
  if (classes.length === 0) return null;

  const { classIds, sizeBytes } = downloads.missingOf(classes);
  if (classIds.length > 0) {
    const what = classIds.length === classes.length ? 'all' : 'the rest';
    return (
      <Button
        variant="soft"
        icon="download-outline"
        label={`Download ${what} · ${formatBytes(sizeBytes)}`}
        onPress={() => request(engine, classIds)}
      />
    );
  }
  const failed = classes.filter(({ id }) => downloads.of(id)?.state === 'failed').length;
  if (failed > 0) {
    const label = `${plural(failed, 'download')} failed`;
    return <Button variant="danger" icon="alert-circle" label={label} onPress={openDownloads} />;
  }
  const unfinished = classes.filter(({ id }) => !downloads.isDownloaded(id)).length;
  return (
    <Button
      variant="soft"
      icon={unfinished > 0 ? 'hourglass-outline' : 'checkmark-circle'}
      label={unfinished > 0 ? `${plural(unfinished, 'class')} in the queue` : 'All downloaded'}
      onPress={openDownloads}
    />
  );
});
