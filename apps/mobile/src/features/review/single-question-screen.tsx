import { type ReactElement, useState } from 'react';
import { useEngine } from '@/shell';
import { Screen, StateView } from '@/ui';
import { backToList } from './navigation';
import { ReviewQuestion } from './review-question';
import { WhenReady } from './when-ready';
import { describeObstacle } from './wording';

interface SingleQuestionProps {
  questionId: string;
}

/** One question of the list, opened outside a round. */
export function SingleQuestionScreen(props: SingleQuestionProps): ReactElement {
  return (
    <WhenReady>
      <SingleQuestion {...props} />
    </WhenReady>
  );
}

function SingleQuestion({ questionId }: SingleQuestionProps): ReactElement {
  const { review } = useEngine();
  // Read once: a sync must not change the options under the student's thumb.
  const [entry] = useState(() => review.entryOf({ kind: 'question', refId: questionId }));
  if (entry?.subject.kind !== 'question') {
    const obstacle = entry && describeObstacle(review, entry);
    return (
      <Screen onBack={backToList}>
        <StateView
          kind="empty"
          title={obstacle?.title ?? 'This question is not on your list'}
          message={obstacle?.message}
          action={{ label: 'Back to your list', onPress: backToList }}
        />
      </Screen>
    );
  }
  const frame = { heading: 'Review', caption: entry.discipline?.title ?? '', onBack: backToList };
  return (
    <ReviewQuestion
      entry={entry}
      question={entry.subject.question}
      frame={frame}
      nextLabel="Done"
      onNext={backToList}
    />
  );
}
