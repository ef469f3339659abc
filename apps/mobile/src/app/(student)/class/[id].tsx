import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { PlayerScreen } from '@/features/player';

export default function ClassRoute(): ReactElement {
  const { id, at = '' } = useLocalSearchParams<{ id: string; at?: string }>();
  return <PlayerScreen classId={id} atSec={/^\d+$/.test(at) ? Number(at) : undefined} />;
}
