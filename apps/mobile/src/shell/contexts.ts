import type { Engine, Session } from '@lectern/offline';
import { createContext, use } from 'react';

export const SessionContext = createContext<Session | null>(null);
export const EngineContext = createContext<Engine | null>(null);

export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) throw new Error('useSession works only inside the root layout.');
  return session;
}

/** The signed-in student's engine. Wrap a component that reads from it in `observer`. */
export function useEngine(): Engine {
  const engine = use(EngineContext);
  if (!engine) throw new Error('useEngine works only in a signed-in route.');
  return engine;
}
