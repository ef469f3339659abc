import { type ClassContent, percentOf } from '@lectern/domain';
import type { Failure, Outcome } from '@lectern/offline';
import { type ReactElement, useEffect, useState } from 'react';
import { useEngine } from '@/shell';
import { goBack, Screen, StateView } from '@/ui';
import { QuestionStep } from './question-step';
import { QuizResults } from './quiz-results';

const NOT_READ: Failure = { kind: 'transient', message: "Couldn't read them from this phone." };

export function QuizScreen({ classId }: { classId: string }): ReactElement {
  const { content, report } = useEngine();
  const [outcome, setOutcome] = useState<Outcome<ClassContent> | null>(null);
  const leave = (): void => goBack(`/class/${classId}`);

  useEffect(() => {
    if (outcome) return;
    content.read(classId).then(setOutcome, (error: unknown) => {
      report(error);
      setOutcome(NOT_READ);
    });
  }, [content, report, classId, outcome]);

  if (outcome?.kind === 'ok' && outcome.value.questions.length > 0) {
    return <Quiz content={outcome.value} onLeave={leave} />;
  }
  return (
    <Screen onBack={leave}>
      <NoQuiz outcome={outcome} onRetry={() => setOutcome(null)} />
    </Screen>
  );
}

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

function NoQuiz(props: {
  outcome: Outcome<ClassContent> | null;
  onRetry: () => void;
}): ReactElement {
  const { outcome } = props;
  const action = { label: 'Try again', onPress: props.onRetry };
  if (!outcome) return <StateView kind="loading" title="Getting the questions" />;
  if (outcome.kind === 'ok') {
    return (
      <StateView
        kind="empty"
        icon="help-circle-outline"
        title="No questions"
        message="This class has no objective questions. Go back to its video or summary."
      />
    );
  }
  if (outcome.kind === 'offline') {
    return (
      <StateView
        kind="offline"
        title="You're offline"
        message="Connect to get these questions. Those of a downloaded class work anywhere."
        action={action}
      />
    );
  }
  return (
    <StateView
      kind="error"
      title="Couldn't get the questions"
      message={outcome.message}
      action={outcome.kind === 'refused' ? undefined : action}
    />
  );
}
