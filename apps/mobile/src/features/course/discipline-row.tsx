import type { Discipline } from '@lectern/domain';
import { router } from 'expo-router';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useEngine } from '@/shell';
import { IconTile, ListRow, ProgressBar } from '@/ui';
import { describeCompletion } from './completion';

export const DisciplineRow = observer(function DisciplineRow(props: {
  discipline: Discipline;
  /** Replaces the plain title, to mark what a search matched. */
  title?: ReactElement;
}): ReactElement {
  const { id, title, order } = props.discipline;
  const completion = useEngine().progress.completionOf(props.discipline);
  const finished = completion.percent === 100;
  return (
    <ListRow
      title={props.title ?? title}
      caption={describeCompletion(completion)}
      leading={finished ? <IconTile icon="checkmark" /> : <IconTile text={order} tint="neutral" />}
      chevron
      onPress={() => router.push(`/discipline/${id}`)}
    >
      <ProgressBar percent={completion.percent} />
    </ListRow>
  );
});
