import type { Discipline } from '@lectern/domain';
import type { Engine } from '@lectern/offline';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { CoursePending, DisciplineRow, SyncNotices } from '@/features/course';
import { EssayRow } from '@/features/essay';
import { useEngine } from '@/shell';
import { List, Screen, ScreenTitle, SectionTitle } from '@/ui';
import { Figures } from './figures';

type Row =
  | { kind: 'heading'; id: string }
  | { kind: 'discipline'; id: string; discipline: Discipline }
  | { kind: 'essay'; id: string; classId: string; title: string };

function section(heading: string, rows: Row[]): Row[] {
  return rows.length > 0 ? [{ kind: 'heading', id: heading }, ...rows] : [];
}

function rowsOf({ course, essays }: Engine): Row[] {
  const classByExercise = new Map([
    ...essays.drafts.all.map(({ exercise }) => [exercise.id, exercise.classId] as const),
    ...essays.all.map(({ exerciseId, classId }) => [exerciseId, classId] as const),
  ]);
  const essayRows = [...classByExercise]
    .sort(([, a], [, b]) => course.placeOf(a) - course.placeOf(b))
    .map(([id, classId]): Row => {
      const title = course.classById(classId)?.title ?? 'A class no longer in your course';
      return { kind: 'essay', id, classId, title };
    });
  const disciplineRows = (course.outline?.disciplines ?? []).map((discipline): Row => ({
    kind: 'discipline',
    id: discipline.id,
    discipline,
  }));
  return [...section('Disciplines', disciplineRows), ...section('Essays', essayRows)];
}

function renderRow(row: Row): ReactElement {
  if (row.kind === 'heading') return <SectionTitle>{row.id}</SectionTitle>;
  if (row.kind === 'discipline') return <DisciplineRow discipline={row.discipline} />;
  return <EssayRow exercise={row} title={row.title} />;
}

export const ProgressScreen = observer(function ProgressScreen(): ReactElement {
  const engine = useEngine();
  if (!engine.course.outline) {
    return (
      <Screen back title="Progress">
        <CoursePending />
      </Screen>
    );
  }
  return (
    <Screen back scroll={false}>
      <List
        data={rowsOf(engine)}
        keyExtractor={(row) => row.id}
        getItemType={(row) => row.kind}
        renderItem={renderRow}
        header={
          <>
            <ScreenTitle title="Progress" />
            <SyncNotices />
            <Figures />
          </>
        }
      />
    </Screen>
  );
});
