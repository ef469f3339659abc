import { type ClassContent, percentOf } from '@lectern/domain';
import { observer } from 'mobx-react-lite';
import { type ReactElement, useState } from 'react';
import { useEngine } from '@/shell';
import { Banner, Button, Card, IconTile, plural, ProgressBar, Screen, Text } from '@/ui';
import { PreviewRow } from './preview-row';
import { previewOf } from './text-blocks';
import { useSave } from './use-save';

interface QuizResultsProps {
  content: ClassContent;
  /** Whether each question was answered right, in order. */
  grades: boolean[];
  onRepeat: () => void;
  onLeave: () => void;
}

export const QuizResults = observer(function QuizResults(props: QuizResultsProps): ReactElement {
  const { content, grades, onRepeat, onLeave } = props;
  const { account, answers, device, review } = useEngine();
  const { failure, save } = useSave();
  const [added, setAdded] = useState<number | null>(null);
  const missedIds = content.questions.filter((_, index) => !grades[index]).map(({ id }) => id);
  const right = grades.length - missedIds.length;
  const addMissed = async (): Promise<void> =>
    setAdded(await review.addQuestions(content, missedIds));

  const canAdd = account.enrolled && missedIds.length > 0;
  const offersAdding = canAdd && added === null;
  const footer = (
    <Button label="Done" variant={offersAdding ? 'soft' : 'primary'} onPress={onLeave} />
  );

  return (
    <Screen title="Results" overline={content.title} onBack={onLeave} footer={footer}>
      <Card>
        <Text variant="title">{`${right} of ${grades.length} correct`}</Text>
        <ProgressBar percent={percentOf(right, grades.length)} />
        {device.offline && answers.unsyncedCount > 0 && (
          <Text variant="caption" tone="muted">
            Your answers are saved on this phone, and will sync when you are back online.
          </Text>
        )}
      </Card>
      {canAdd && (
        <Button
          label="Add missed questions to review list"
          variant={offersAdding ? 'primary' : 'soft'}
          onPress={() => save(addMissed)}
        />
      )}
      {failure && <Banner tint="danger" message={failure} />}
      {!failure && added !== null && <Banner message={describeAdded(added)} icon="bookmark" />}
      {content.questions.map(({ id, stem }, index) => (
        <PreviewRow
          key={id}
          preview={previewOf(stem)}
          leading={<IconTile text={index + 1} tint={grades[index] ? 'brand' : 'danger'} />}
          caption={review.has({ kind: 'question', refId: id }) ? 'On your review list' : undefined}
          status={grades[index] ? CORRECT : MISSED}
        />
      ))}
      <Button label="Take the quiz again" variant="quiet" icon="refresh" onPress={onRepeat} />
    </Screen>
  );
});

const CORRECT = { text: 'Correct', tone: 'brand' } as const;
const MISSED = { text: 'Missed', tone: 'danger' } as const;

function describeAdded(count: number): string {
  if (count === 0) return 'Already on your review list.';
  return `${plural(count, 'question')} added to your review list.`;
}
