import { type ClassContent, percentOf } from '@lectern/domain';
import { observer } from 'mobx-react-lite';
import { type ReactElement, useState } from 'react';
import { NoContent, useClassContent } from '@/features/class-content';
import { goBack, Screen, StateView } from '@/ui';
import { QuestionStep } from './question-step';
import { QuizResults } from './quiz-results';

export const QuizScreen = observer(function QuizScreen(props: { classId: string }): ReactElement {
  const { classId } = props;
  const { outcome, retry } = useClassContent(classId);
  const leave = (): void => goBack(`/class/${classId}`);

  if (outcome?.kind !== 'ok') {
    return (
      <Screen onBack={leave}>
        <NoContent failure={outcome} subject="the questions" onRetry={retry} />
      </Screen>
    );
  }
  if (outcome.value.questions.length === 0) {
    return (
      <Screen onBack={leave}>
        <StateView
          kind="empty"
          icon="help-circle-outline"
          title="No questions"
          message="This class has no objective questions. Go back to its video or summary."
        />
      </Screen>
    );
  }
  return <Quiz content={outcome.value} onLeave={leave} />;
});

function Quiz({ content, onLeave }: { content: ClassContent; onLeave: () => void }): ReactElement {
  const { questions } = content;
  const [grades, setGrades] = useState<boolean[]>([]);
  const question = questions[grades.length];
  if (!question) {
    return (
      <QuizResults
        content={content}
        grades={grades}
        onRepeat={() => setGrades([])}
        onLeave={onLeave}
      />
    );
  }
  const place = grades.length + 1;
  return (
    <QuestionStep
      key={question.id}
      question={question}
      frame={{
        heading: `Question ${place} of ${questions.length}`,
        caption: content.title,
        percent: percentOf(grades.length, questions.length),
        onBack: onLeave,
      }}
      nextLabel={place < questions.length ? 'Next question' : 'See results'}
      onNext={(correct) => setGrades([...grades, correct])}
    />
  );
}
