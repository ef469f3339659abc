import type { ReactElement } from 'react';
import { StateView } from '@/ui';

export function NoClasses(): ReactElement {
  return (
    <StateView
      kind="empty"
      icon="videocam-outline"
      title="No classes yet"
      message="They will appear here once your teachers publish them."
    />
  );
}
