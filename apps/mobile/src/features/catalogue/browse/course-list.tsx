import { browse, type ListedCourse, type Listing } from '@lectern/offline/catalogue';
import { router } from 'expo-router';
import { computed } from 'mobx';
import { observer } from 'mobx-react-lite';
import { type ReactElement, useCallback, useMemo } from 'react';
import { Platform } from 'react-native';
import { useEngine } from '@/shell';
import { keyByPlace, List } from '@/ui';
import { CourseRow } from '../course-row';
import { queryStringOf } from '../filter-link';
import { FilterControls } from './filter-controls';
import { ListingNotice } from './listing-notice';
import { NoCourses } from './no-courses';
import type { FilterState } from './use-filters';

export const CourseList = observer(function CourseList(
  props: FilterState & { listing: Listing },
): ReactElement {
  const { listing, filters, change, settle } = props;
  const ownId = useEngine().account.student.courseId;
  // Computed, because the listing's search index may arrive later.
  const browsed = useMemo(
    () => computed(() => browse(listing, filters, ownId)),
    [listing, filters, ownId],
  ).get();

  const open = useCallback(
    (courseId: string) => {
      settle();
      router.push(`/catalogue/${courseId}`);
    },
    [settle],
  );

  const { marks } = browsed;
  const renderCourse = useCallback(
    (course: ListedCourse) => (
      <CourseRow {...{ course, marks }} own={course.id === ownId} onOpen={open} />
    ),
    [marks, ownId, open],
  );

  return (
    <List
      testID="courses"
      view={queryStringOf(filters)}
      query={filters.query}
      data={browsed.courses}
      firstRows={5}
      keyExtractor={keyByPlace}
      // On the web any scroll would end the typing, even the one back to the top.
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
      header={
        <>
          <ListingNotice />
          <FilterControls {...{ filters, browsed }} onChange={change} />
        </>
      }
      empty={<NoCourses {...{ filters, browsed }} onChange={change} />}
      renderItem={renderCourse}
    />
  );
});
