import type { ClassContent } from '@lectern/domain';
import { router } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { EssayRow } from '@/features/essay';
import { useEngine } from '@/shell';
import { IconTile, ListRow, plural, StateView } from '@/ui';

export const Exercises = observer(function Exercises({ content }: { content: ClassContent }) {
  const { answers } = useEngine();
  const { id, questions, exercises } = content;
  if (questions.length + exercises.length === 0) {
    return (
      <StateView
        kind="empty"
        icon="create-outline"
        title="No exercises"
        message="This class has none. Read its summary, or go on to the next class."
      />
    );
  }
  const attempts = questions.flatMap((question) => answers.latest.get(question.id) ?? []);
  const right = attempts.filter(({ correct }) => correct).length;
  const score = { text: `${right} of ${attempts.length} right`, tone: 'brand' } as const;
  return (
    <>
      {questions.length > 0 && (
        <ListRow
          title="Quiz"
          caption={plural(questions.length, 'question')}
          status={attempts.length > 0 ? score : null}
          leading={<IconTile icon="help" tint="brand" />}
          chevron
          onPress={() => router.push(`/quiz/${id}`)}
        />
      )}
      {exercises.map((exercise) => (
        <EssayRow key={exercise.id} exercise={exercise} />
      ))}
    </>
  );
});
