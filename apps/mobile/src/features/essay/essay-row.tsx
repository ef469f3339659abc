import type { DiscursiveExercise } from '@lectern/domain';
import { router } from 'expo-router';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useEngine } from '@/shell';
import { IconTile, ListRow } from '@/ui';

const STATUS = {
  draft: { text: 'Draft', tone: 'due' },
  submitted: { text: 'Submitted', tone: 'brand' },
  reviewed: { text: 'Reviewed', tone: 'brand' },
} as const;

interface EssayRowProps {
  exercise: Pick<DiscursiveExercise, 'id' | 'classId'> & { prompt?: string };
  /** Stands in place of the prompt. */
  title?: string;
}

export const EssayRow = observer(function EssayRow({
  exercise,
  title,
}: EssayRowProps): ReactElement {
  const { essays } = useEngine();
  const { id, classId, prompt } = exercise;
  const drafted = essays.drafts.all.some((draft) => draft.exercise.id === id);
  const status = essays.submissionOf(id)?.status ?? (drafted ? 'draft' : null);
  return (
    <ListRow
      title={title ?? prompt}
      titleLines={3}
      caption="Essay"
      status={status && STATUS[status]}
      leading={<IconTile icon="create-outline" />}
      chevron
      onPress={() => router.push({ pathname: '/essay/[id]', params: { id, classId } })}
    />
  );
});
