import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { SWRConfig } from 'swr';
import { ReminderHost } from '@/features/reminders';
import { EngineContext, useSession } from '../contexts';
import { PlainStack } from './plain-stack';

const OWN_CACHE = { provider: () => new Map() };

/** Mounted afresh for each student, so that nothing in memory passes to the next one. */
export const StudentLayout = observer(function StudentLayout(): ReactElement | null {
  const { engine } = useSession();
  if (!engine) return null;
  return (
    <EngineContext key={engine.storageKey} value={engine}>
      <SWRConfig value={OWN_CACHE}>
        <ReminderHost />
        <PlainStack />
      </SWRConfig>
    </EngineContext>
  );
});
