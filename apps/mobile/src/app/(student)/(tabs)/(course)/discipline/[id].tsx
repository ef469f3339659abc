import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { DisciplineScreen } from '@/features/course';

export default function DisciplineRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <DisciplineScreen disciplineId={id} />;
}
