import type { ClassOutline, Discipline } from '@lectern/domain';
import { router } from 'expo-router';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { DownloadDisciplineButton } from '@/features/downloads';
import { EnrolmentEnded, WhileEnrolled } from '@/features/enrolment';
import { useEngine } from '@/shell';
import { List, ProgressBar, Screen, ScreenTitle, space, StateView } from '@/ui';
import { ClassRow } from './class-row';
import { describeCompletion } from './completion';
import { CoursePending } from './course-pending';
import { NoClasses } from './no-classes';

export const DisciplineScreen = observer(function DisciplineScreen(props: {
  disciplineId: string;
}): ReactElement {
  const { course } = useEngine();
  const discipline = course.disciplineById(props.disciplineId);
  if (!discipline) {
    return <Screen back="/course">{course.outline ? <NotInCourse /> : <CoursePending />}</Screen>;
  }
  return (
    <Screen back="/course" scroll={false}>
      <List
        data={discipline.classes}
        keyExtractor={keyOf}
        renderItem={renderClass}
        header={<DisciplineHeader discipline={discipline} />}
        empty={<NoClasses />}
      />
    </Screen>
  );
});

const keyOf = ({ id }: ClassOutline): string => id;
const renderClass = (outline: ClassOutline): ReactElement => <ClassRow outline={outline} />;

const DisciplineHeader = observer(function DisciplineHeader(props: {
  discipline: Discipline;
}): ReactElement {
  const { discipline } = props;
  const completion = useEngine().progress.completionOf(discipline);
  return (
    <>
      <View style={{ gap: space.xs, marginBottom: space.xs }}>
        <ScreenTitle title={discipline.title} caption={describeCompletion(completion)} />
        <ProgressBar percent={completion.percent} label="Discipline completed" />
      </View>
      <EnrolmentEnded about="classes" />
      <WhileEnrolled>
        <DownloadDisciplineButton disciplineId={discipline.id} />
      </WhileEnrolled>
    </>
  );
});

function NotInCourse(): ReactElement {
  return (
    <StateView
      kind="empty"
      icon="book-outline"
      title="Discipline not found"
      message="It is not part of your course, or no longer is."
      action={{ label: 'See your course', onPress: () => router.dismissTo('/course') }}
    />
  );
}
