import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { ClassRow, CoursePending, SyncNotices } from '@/features/course';
import { useEngine } from '@/shell';
import { Screen, SectionTitle } from '@/ui';
import { NextStepCard } from './next-step-card';
import { Tiles } from './tiles';
import { useGreeting } from './use-greeting';

const UP_NEXT_CLASSES = 2;

export const HomeScreen = observer(function HomeScreen(): ReactElement {
  const { outline } = useEngine().course;
  const greeting = useGreeting();
  return (
    <Screen overline={greeting} title={outline?.title ?? 'Your course'}>
      {outline ? (
        <>
          <SyncNotices />
          <NextStepCard />
          <Tiles />
          <UpNext />
        </>
      ) : (
        <CoursePending />
      )}
    </Screen>
  );
});

const UpNext = observer(function UpNext(): ReactElement | null {
  const { progress } = useEngine();
  const step = progress.nextStep;
  if (!('target' in step)) return null;
  const classes = progress.unfinishedAfter(step.target.id, UP_NEXT_CLASSES);
  if (classes.length === 0) return null;
  return (
    <>
      <SectionTitle>Up next</SectionTitle>
      {classes.map((outline) => (
        <ClassRow
          key={outline.id}
          outline={outline}
          withDiscipline={outline.disciplineId !== step.target.disciplineId}
        />
      ))}
    </>
  );
});
