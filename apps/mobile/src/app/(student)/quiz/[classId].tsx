import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { QuizScreen } from '@/features/quiz';

export default function QuizRoute(): ReactElement {
  const { classId } = useLocalSearchParams<{ classId: string }>();
  return <QuizScreen key={classId} classId={classId} />;
}
