import { observer } from 'mobx-react-lite';
import { type ReactElement, useMemo } from 'react';
import { useEngine } from '@/shell';
import { Banner, goBack, Screen, StateView } from '@/ui';
import { NotReached } from '../not-reached';
import { useRefresh } from '../use-refresh';
import { CourseBody } from './course-body';
import { factsOf } from './course-facts';

/** Any course of the catalogue. It opens at once from the list, and its classes follow. */
export const CoursePage = observer(function CoursePage(props: { courseId: string }): ReactElement {
  const { courseId } = props;
  const engine = useEngine();
  const { catalogue } = engine;
  const listed = catalogue.listing?.courseById(courseId);
  const ownOutline = engine.course.outline?.id === courseId ? engine.course.outline : null;
  const syllabus = useMemo(() => catalogue.syllabusOf(courseId), [catalogue, courseId]);
  const complete = ownOutline !== null || listed?.disciplineTitles.length === 0;
  useRefresh(complete ? null : syllabus);
  // A link may open this page before the tab has ever been seen.
  useRefresh(listed ? null : catalogue);

  const outline = ownOutline ?? syllabus.outline;
  const course = useMemo(() => (outline ? factsOf(outline) : listed), [outline, listed]);
  const failure = outline || complete ? null : syllabus.failure;
  const retry = (): void => void syllabus.refresh();

  function renderContent(): ReactElement {
    if (syllabus.unknown) {
      return (
        <StateView
          kind="empty"
          title="Course not found"
          message="Your college may have taken it out of the catalogue."
          action={{ label: 'Browse the catalogue', onPress: () => goBack('/catalogue') }}
        />
      );
    }
    if (!course) return <NotReached what="this course" failure={failure} onRetry={retry} />;
    const notice = failure && (
      <Banner
        title="Couldn't get the list of classes"
        message={failure.message}
        action={{ label: 'Try again', onPress: retry }}
      />
    );
    return <CourseBody {...{ course, outline, notice }} />;
  }

  return (
    <Screen scroll={false} back="/catalogue" testID="course-page">
      {renderContent()}
    </Screen>
  );
});
