import type { ListedCourse } from '@lectern/offline/catalogue';
import { excerptOf, markRanges, NO_MARKS, unmatchedIn, type Marks } from '@lectern/offline/search';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Marked } from '@/features/search';
import { Badge, formatLevel, IconTile, ListRow, plural, Text, useLargeText } from '@/ui';
import { subjectIcon } from './subject-icon';

interface CourseRowProps {
  course: ListedCourse;
  own: boolean;
  marks?: Marks;
  onOpen: (courseId: string) => void;
}

/** The line that shows why a course was found, when its title and area do not. */
function reasonFor(course: ListedCourse, marks: Marks): string | null {
  const unseen = unmatchedIn(`${course.title} ${course.area}`, marks);
  if (!unseen) return null;
  const discipline = course.disciplineTitles.find((title) => markRanges(title, unseen).length > 0);
  return discipline ? `Discipline: ${discipline}` : excerptOf(course.description, unseen);
}

export const CourseRow = memo(function CourseRow(props: CourseRowProps): ReactElement {
  const { course, own, marks = NO_MARKS, onOpen } = props;
  const roomy = !useLargeText();
  const disciplines = course.disciplineTitles.length;
  const reason = reasonFor(course, marks);
  return (
    <ListRow
      testID="course"
      title={<Marked text={course.title} marks={marks} />}
      caption={
        <>
          {`${formatLevel(course.level)} · `}
          <Marked text={course.area} marks={marks} />
          {disciplines > 0 &&
            `\n${plural(disciplines, 'discipline')} · ${plural(course.classCount, 'class')}`}
        </>
      }
      leading={roomy && <IconTile icon={subjectIcon(course)} />}
      chevron={roomy}
      onPress={() => onOpen(course.id)}
    >
      {(own || reason !== null) && (
        <View style={styles.extras}>
          {reason !== null && (
            <Text variant="caption" tone="muted" numberOfLines={2}>
              <Marked text={reason} marks={marks} />
            </Text>
          )}
          {own && <Badge label="Your course" />}
        </View>
      )}
    </ListRow>
  );
});

const styles = StyleSheet.create({ extras: { gap: 6 } });
