import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { NoContent, useClassContent } from '@/features/class-content';
import { useEngine } from '@/shell';
import { Card, Screen, StateView, Text } from '@/ui';
import { EssayEditor } from './essay-editor';
import { SubmittedEssay } from './submitted-essay';

export const EssayScreen = observer(function EssayScreen(props: {
  exerciseId: string;
  classId: string;
}): ReactElement {
  const { exerciseId, classId } = props;
  const { course, essays } = useEngine();
  const { outcome, retry } = useClassContent(classId);
  const published = outcome?.kind === 'ok' ? outcome.value.exercises : [];
  const exercise =
    published.find(({ id }) => id === exerciseId) ?? essays.drafts.of(exerciseId)?.exercise;
  const submission = essays.submissionOf(exerciseId);

  const frame = {
    title: 'Essay',
    overline: course.classById(classId)?.title,
    back: `/class/${classId}`,
  } as const;
  const prompt = exercise && (
    <Card>
      <Text selectable>{exercise.prompt}</Text>
    </Card>
  );

  if (submission) {
    // A new screen starts at the top, where the status is.
    return (
      <Screen key="submitted" {...frame}>
        {prompt}
        <SubmittedEssay essay={submission} />
      </Screen>
    );
  }
  if (exercise) {
    return (
      <Screen {...frame}>
        {prompt}
        <EssayEditor exercise={exercise} />
      </Screen>
    );
  }
  return (
    <Screen {...frame}>
      {outcome?.kind === 'ok' ? (
        <StateView
          kind="empty"
          title="This essay was withdrawn"
          message="Your teacher has taken it out of the class. Go back for its other exercises."
        />
      ) : (
        <NoContent failure={outcome} subject="the essay" onRetry={retry} />
      )}
    </Screen>
  );
});
