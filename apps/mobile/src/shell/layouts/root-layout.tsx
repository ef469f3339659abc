import { Stack } from 'expo-router';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { reopenStorage } from '@/platform/storage-claim';
import { SessionContext } from '../contexts';
import { type Startup, startup } from '../startup';
import { AppFrame } from './app-frame';
import { FaultScreen, OpenElsewhereScreen } from './fault-screens';
import { NO_HEADER } from './plain-stack';

export const RootLayout = observer(function RootLayout(): ReactElement {
  return <AppFrame>{contentFor(startup.get())}</AppFrame>;
});

function contentFor(current: Startup): ReactElement | null {
  if (current.kind === 'starting') return null;
  if (current.kind === 'open-elsewhere') return <OpenElsewhereScreen />;
  if (current.kind === 'unusable') {
    return <FaultScreen title="Lectern can't start" error={current.error} />;
  }

  const { session } = current;
  const { state } = session;
  if (state.kind === 'starting') return null;
  if (state.kind === 'failed') {
    return (
      <FaultScreen
        title="Couldn't open your saved work"
        advice="Nothing was deleted. Try again, and free some space on this device if it still fails."
        error={state.error}
        retry={() => reopenStorage(() => session.start())}
      />
    );
  }

  const signedIn = state.kind === 'signed-in';
  return (
    <SessionContext value={session}>
      <Stack screenOptions={NO_HEADER}>
        <Stack.Protected guard={signedIn} redirectTo="/sign-in">
          <Stack.Screen name="(student)" />
        </Stack.Protected>
        <Stack.Protected guard={!signedIn} redirectTo="/">
          <Stack.Screen name="sign-in" />
          <Stack.Screen name="forgot-password" />
        </Stack.Protected>
      </Stack>
    </SessionContext>
  );
}
