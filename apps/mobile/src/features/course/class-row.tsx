import { type ClassOutline, percentOf } from '@lectern/domain';
import { router } from 'expo-router';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { downloadCaption, DownloadControl } from '@/features/downloads';
import { useEngine } from '@/shell';
import { formatMinutes, IconTile, ListRow, plural, ProgressBar } from '@/ui';

export function openClass(classId: string): void {
  router.push(`/class/${classId}`);
}

interface ClassRowProps {
  outline: ClassOutline;
  /** Replaces the plain title, to mark what a search matched. */
  title?: ReactElement;
  /** Names the class's discipline, in a list that mixes several. */
  withDiscipline?: boolean;
}

export const ClassRow = observer(function ClassRow(props: ClassRowProps): ReactElement {
  const { id, title, order, durationSec, questionCount, essayCount, disciplineId } = props.outline;
  const engine = useEngine();
  const progress = engine.progress.of(id);
  const watched = progress?.completed === true;
  const percent = percentOf(progress?.maxWatchedSec ?? 0, durationSec);
  const begun = !watched && percent > 0;
  const exercises = questionCount + essayCount;
  const status = downloadCaption(engine, id);

  const facts = [
    props.withDiscipline && engine.course.disciplineById(disciplineId)?.title,
    formatMinutes(durationSec),
    !status && !props.withDiscipline && exercises > 0 && plural(exercises, 'exercise'),
  ].filter(Boolean);
  // Voice control needs the name to begin with the row's visible words.
  const spoken = [
    !watched && order,
    title,
    ...facts,
    status?.text,
    watched && 'watched',
    begun && `${percent}% played`,
  ];

  return (
    <ListRow
      title={props.title ?? title}
      caption={facts.join(' · ')}
      status={status}
      aria-label={spoken.filter(Boolean).join(', ')}
      leading={watched ? <IconTile icon="checkmark" /> : <IconTile text={order} tint="neutral" />}
      trailing={<DownloadControl classId={id} />}
      onPress={() => openClass(id)}
    >
      {begun && <ProgressBar percent={percent} />}
    </ListRow>
  );
});
