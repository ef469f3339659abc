import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { describeCount, openClass } from '@/features/course';
import { useEngine } from '@/shell';
import { Banner, Button, Card, ProgressBar, Text } from '@/ui';

/** The way into the student's own classes, or why there is none into another course's. */
export const Access = observer(function Access({ open }: { open: boolean }): ReactElement {
  const { progress } = useEngine();
  if (!open) {
    return (
      <Banner
        icon="lock-closed-outline"
        title="Classes come with enrolment"
        message="To study this course, ask your college to enrol you."
      />
    );
  }
  const { overall, nextStep } = progress;
  return (
    <Card>
      <Text variant="heading">{`${describeCount(overall)} watched · ${overall.percent}%`}</Text>
      <ProgressBar percent={overall.percent} />
      {'target' in nextStep && (
        <Button
          icon="play"
          label={
            nextStep.kind === 'start'
              ? 'Start your first class'
              : `Continue: ${nextStep.target.title}`
          }
          onPress={() => openClass(nextStep.target.id)}
        />
      )}
    </Card>
  );
});
