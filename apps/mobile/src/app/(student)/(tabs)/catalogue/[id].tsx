import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { CoursePage } from '@/features/catalogue';

export default function CoursePageRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <CoursePage key={id} courseId={id} />;
}
