import type { CatalogueCourse, CourseOutline } from '@lectern/domain';
import { NO_FILTERS } from '@lectern/offline/catalogue';
import { router } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { useEngine } from '@/shell';
import { Button, keyByPlace, List, plural, SectionTitle } from '@/ui';
import { CourseRow } from '../course-row';
import { queryStringOf } from '../filter-link';
import { Access } from './access';
import { CourseIntro } from './course-intro';
import { type RelatedLine, relatedLines } from './related';
import { type SyllabusLine, syllabusLines, SyllabusRow } from './syllabus-rows';

interface CourseBodyProps {
  course: CatalogueCourse;
  outline: CourseOutline | null;
  /** Says why the syllabus is short of its classes. */
  notice: ReactNode;
}

const openCourse = (courseId: string): void => router.push(`/catalogue/${courseId}`);

const openArea = (area: string): void =>
  router.dismissTo(`/catalogue${queryStringOf({ ...NO_FILTERS, areas: [area] })}`);

export const CourseBody = observer(function CourseBody(props: CourseBodyProps): ReactElement {
  const { course, outline, notice } = props;
  const { account, catalogue } = useEngine();
  const { listing } = catalogue;
  const ownId = account.student.courseId;
  const open = course.id === ownId && account.enrolled;
  const [unfoldedIds, setUnfoldedIds] = useState<string[]>([]);
  const related = useMemo(() => (listing ? relatedLines(course, listing) : []), [course, listing]);
  const syllabus = syllabusLines(course, outline, unfoldedIds);

  const toggle = (id: string): void =>
    setUnfoldedIds((ids) =>
      ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id],
    );

  function renderLine(line: SyllabusLine | RelatedLine): ReactElement {
    if (line.kind === 'heading') return <SectionTitle>{line.text}</SectionTitle>;
    if (line.kind === 'course') {
      return <CourseRow course={line.course} own={line.course.id === ownId} onOpen={openCourse} />;
    }
    if (line.kind === 'whole-area') {
      const label = `See all ${plural(line.count, 'course')} in this area`;
      return <Button variant="soft" label={label} onPress={() => openArea(line.area)} />;
    }
    return <SyllabusRow line={line} open={open} onToggle={toggle} />;
  }

  return (
    <List
      data={[...syllabus, ...related]}
      firstRows={4}
      keyExtractor={keyByPlace}
      header={
        <>
          <CourseIntro course={course} own={course.id === ownId} />
          <Access open={open} />
          {syllabus.length > 0 && <SectionTitle>Syllabus</SectionTitle>}
          {notice}
        </>
      }
      renderItem={renderLine}
    />
  );
});
