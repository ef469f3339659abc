import type { CatalogueCourse } from '@lectern/domain';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Badge,
  Button,
  Card,
  formatCount,
  formatLevel,
  formatMinutes,
  IconTile,
  space,
  Text,
  useLargeText,
} from '@/ui';
import { subjectIcon } from '../subject-icon';

const LONG_TITLE_CHARACTERS = 40;
const LONG_DESCRIPTION_CHARACTERS = 480;
const FOLDED_LINES = 7;

/** The top of a course page: what the course is, how large, and what it is about. */
export function CourseIntro({
  course,
  own,
}: {
  course: CatalogueCourse;
  own: boolean;
}): ReactElement {
  const roomy = !useLargeText();
  const modest = !roomy || course.title.length > LONG_TITLE_CHARACTERS;
  return (
    <>
      {roomy && <IconTile icon={subjectIcon(course)} size={56} />}
      <Text role="heading" variant={modest ? 'title' : 'display'}>
        {course.title}
      </Text>
      <View style={styles.badges}>
        {own && <Badge label="Your course" />}
        <Badge label={formatLevel(course.level)} tint="brand" />
        <Badge label={course.area} tint="neutral" />
      </View>
      {course.disciplineTitles.length > 0 && <Totals course={course} />}
      <About course={course} />
    </>
  );
}

function Totals({ course }: { course: CatalogueCourse }): ReactElement {
  const { classCount, disciplineTitles, durationSec } = course;
  const totals = [
    [
      formatCount(disciplineTitles.length),
      disciplineTitles.length === 1 ? 'discipline' : 'disciplines',
    ],
    [formatCount(classCount), classCount === 1 ? 'class' : 'classes'],
    [formatMinutes(durationSec), 'of video'],
  ];
  return (
    <View style={styles.totals}>
      {totals.map(([figure, unit]) => (
        <Card key={unit} accessible style={styles.total}>
          <Text variant="title">{figure}</Text>
          <Text variant="caption" tone="muted">
            {unit}
          </Text>
        </Card>
      ))}
    </View>
  );
}

function About({ course }: { course: CatalogueCourse }): ReactElement {
  const [unfolded, setUnfolded] = useState(false);
  const { description, level, area } = course;
  const long = description.length > LONG_DESCRIPTION_CHARACTERS;
  const article = level === 'undergraduate' ? 'An' : 'A';
  return (
    <Card style={styles.about}>
      <Text role="heading" aria-level={2} variant="heading">
        About
      </Text>
      <Text numberOfLines={long && !unfolded ? FOLDED_LINES : undefined}>
        {description || `${article} ${level} course in ${area}.`}
      </Text>
      {long && (
        <Button
          compact
          variant="quiet"
          label={unfolded ? 'Show less' : 'Read more'}
          onPress={() => setUnfolded(!unfolded)}
          style={styles.more}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, marginBottom: space.xs },
  totals: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  total: { flexGrow: 1, gap: 0, padding: space.md },
  about: { gap: space.sm },
  more: { alignSelf: 'flex-start', marginVertical: -space.sm, paddingHorizontal: 0 },
});
