import { Session } from '@lectern/offline';
import { observable, runInAction } from 'mobx';
import { AppState } from 'react-native';
import { createPorts } from '@/platform/ports';
import { claimStorage } from '@/platform/storage-claim';

export type Startup =
  | { kind: 'starting' }
  | { kind: 'open-elsewhere' }
  | { kind: 'unusable'; error: unknown }
  | { kind: 'started'; session: Session };

export const startup = observable.box<Startup>({ kind: 'starting' }, { deep: false });

let starting: Promise<Session | null> | undefined;

/** Starts the process's one session, which the screens and the background task share. */
export function startSession(): Promise<Session | null> {
  starting ??= start().catch((error: unknown) => {
    show({ kind: 'unusable', error });
    return null;
  });
  return starting;
}

async function start(): Promise<Session> {
  await claimStorage(() => show({ kind: 'open-elsewhere' }));
  const session = new Session(createPorts());
  // iOS is `inactive` under a system prompt or the app switcher, where the app still runs.
  const follow = (state: string | null | undefined): void =>
    session.setForeground(state === 'active' || state === 'inactive');
  follow(AppState.currentState);
  AppState.addEventListener('change', follow);
  show({ kind: 'started', session });
  await session.start();
  return session;
}

function show(next: Startup): void {
  runInAction(() => startup.set(next));
}
