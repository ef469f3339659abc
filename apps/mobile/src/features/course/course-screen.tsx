import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useEngine } from '@/shell';
import { List, Screen } from '@/ui';
import { CoursePending } from './course-pending';
import { DisciplineRow } from './discipline-row';

export const CourseScreen = observer(function CourseScreen(): ReactElement {
  const { outline } = useEngine().course;
  return (
    <Screen title="Course" scroll={false}>
      <List
        data={outline?.disciplines}
        empty={<CoursePending />}
        renderItem={(discipline) => <DisciplineRow discipline={discipline} />}
      />
    </Screen>
  );
});
