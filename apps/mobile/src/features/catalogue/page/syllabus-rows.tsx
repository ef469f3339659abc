import type { CatalogueCourse, ClassOutline, CourseOutline, Discipline } from '@lectern/domain';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ClassRow, describeCount } from '@/features/course';
import { useEngine } from '@/shell';
import {
  Card,
  formatMinutes,
  Icon,
  IconTile,
  ListRow,
  plural,
  ProgressBar,
  space,
  Text,
  useLargeText,
} from '@/ui';

export type SyllabusLine =
  /** All that the list knows of a discipline, until the course's outline has come. */
  | { kind: 'title'; order: number; title: string }
  | { kind: 'discipline'; discipline: Discipline; unfolded: boolean }
  | { kind: 'class'; outline: ClassOutline };

export function syllabusLines(
  course: CatalogueCourse,
  outline: CourseOutline | null,
  unfoldedIds: readonly string[],
): SyllabusLine[] {
  if (!outline) {
    return course.disciplineTitles.map((title, at) => ({
      kind: 'title',
      order: at + 1,
      title,
    }));
  }
  return outline.disciplines.flatMap((discipline): SyllabusLine[] => {
    const unfolded = unfoldedIds.includes(discipline.id);
    const classes = unfolded ? discipline.classes : [];
    return [
      { kind: 'discipline', discipline, unfolded },
      ...classes.map((outline) => ({ kind: 'class' as const, outline })),
    ];
  });
}

interface SyllabusRowProps {
  line: SyllabusLine;
  /** Whether the student may watch these classes. */
  open: boolean;
  onToggle: (disciplineId: string) => void;
}

export const SyllabusRow = observer(function SyllabusRow(props: SyllabusRowProps): ReactElement {
  const { line, open, onToggle } = props;
  const { progress } = useEngine();
  const roomy = !useLargeText();
  if (line.kind === 'title') {
    return <ListRow title={line.title} leading={<IconTile text={line.order} tint="neutral" />} />;
  }
  if (line.kind === 'class') {
    const { outline } = line;
    return (
      <View style={styles.indented}>
        {open ? <ClassRow outline={outline} /> : <ClosedClass outline={outline} />}
      </View>
    );
  }

  const { discipline, unfolded } = line;
  const { id, title, order, classes } = discipline;
  const completion = open ? progress.completionOf(discipline) : null;
  const seconds = classes.reduce((sum, { durationSec }) => sum + durationSec, 0);
  const count = completion ? describeCount(completion) : plural(classes.length, 'class');
  if (classes.length === 0) {
    return (
      <ListRow
        title={title}
        caption="No classes yet"
        leading={<IconTile text={order} tint="neutral" />}
      />
    );
  }
  return (
    <Card aria-expanded={unfolded} onPress={() => onToggle(id)} style={styles.discipline}>
      {roomy && <IconTile text={order} tint="neutral" />}
      <View style={styles.words}>
        <Text variant="heading">{title}</Text>
        <Text variant="caption" tone="muted">{`${count} · ${formatMinutes(seconds)}`}</Text>
        {completion && (
          <View style={styles.bar}>
            <ProgressBar percent={completion.percent} />
          </View>
        )}
      </View>
      <Icon name={unfolded ? 'chevron-up' : 'chevron-down'} size={18} tone="muted" />
    </Card>
  );
});

function ClosedClass({ outline }: { outline: ClassOutline }): ReactElement {
  return (
    <View accessible style={styles.closed}>
      <Text variant="caption" tone="muted">{`${outline.order}.`}</Text>
      <Text style={styles.words}>{outline.title}</Text>
      <Text variant="caption" tone="muted">
        {formatMinutes(outline.durationSec)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  discipline: { flexDirection: 'row', alignItems: 'center', paddingVertical: 14 },
  words: { flex: 1, minWidth: 0 },
  bar: { marginTop: 6 },
  indented: { paddingLeft: space.lg },
  closed: { flexDirection: 'row', alignItems: 'baseline', gap: space.sm, paddingRight: space.lg },
});
