import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { EssayScreen } from '@/features/essay';

export default function EssayRoute(): ReactElement {
  const { id, classId = '' } = useLocalSearchParams<{ id: string; classId?: string }>();
  return <EssayScreen key={id} exerciseId={id} classId={classId} />;
}
