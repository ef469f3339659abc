import type { ObjectiveQuestion } from '@lectern/domain';
import type { ReviewEntry } from '@lectern/offline/review';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { openClass } from '@/features/course';
import { QuestionStep, type StepFrame } from '@/features/quiz';
import { useEngine } from '@/shell';
import { Card, IconTile, ListRow, Text } from '@/ui';
import { NoteLine } from './note-line';
import { describeDue } from './wording';

interface ReviewQuestionProps {
  entry: ReviewEntry;
  question: ObjectiveQuestion;
  frame: StepFrame;
  nextLabel: string;
  onNext: (correct: boolean) => void;
}

/** Asks a listed question again. Its note may give the answer away, so that comes afterwards. */
export function ReviewQuestion(props: ReviewQuestionProps): ReactElement {
  const { entry, ...step } = props;
  const { item, subject } = entry;
  return (
    <QuestionStep {...step}>
      {item.note !== '' && (
        <Card>
          <NoteLine>{item.note}</NoteLine>
        </Card>
      )}
      <ListRow
        chevron
        leading={<IconTile icon="play" />}
        title="Open class"
        caption={subject.outline?.title}
        onPress={() => openClass(item.classId)}
      />
      <NextDue entry={entry} />
    </QuestionStep>
  );
}

const NextDue = observer(function NextDue(props: { entry: ReviewEntry }): ReactElement | null {
  const { review } = useEngine();
  const entry = review.entryOf(props.entry.item);
  if (!entry?.scheduled) return null;
  return (
    <Text variant="caption" tone="muted" center>
      {describeDue(entry.dueDay, review.today)}
    </Text>
  );
});
