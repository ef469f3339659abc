import type { Engine, Session } from '@lectern/offline';
import { cleanup, fireEvent, render, screen } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/build/testing-library/mock-config';
import { AppState } from 'react-native';
import { startSession } from '@/shell/startup';
import { type College, startCollege } from './college';
import { dispose as disposeDatabases } from './native-sqlite';

export interface TestApp {
  college: College;
  session: Session;
  /** Signs in without the form, and waits for the first sync. */
  signIn(student: { email: string; password: string }): Promise<Engine>;
  /** Renders the real routes at a path, on real timers. Read the result through `screen`. */
  open(path?: string): Promise<void>;
}

/** Waits until a button is there and enabled, and presses it. */
export async function press(name: string | RegExp): Promise<void> {
  await fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

/** Call it once at the top of a test file. Each test then begins signed out. */
export function setUpApp(): TestApp {
  const app = {
    async signIn({ email, password }) {
      const outcome = await app.session.signIn({ email, password });
      const { engine } = app.session;
      if (!engine) throw new Error(`Could not sign in: ${JSON.stringify(outcome)}`);
      await engine.sync.run();
      return engine;
    },

    async open(path = '/') {
      await render(<ExpoRoot context={getMockContext('src/app')} location={path} />);
      // The engine works on by itself, as on a phone, which React would report as a missing act.
      Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
    },
  } as TestApp;

  beforeAll(async () => {
    app.college = await startCollege();
    process.env.EXPO_PUBLIC_API_URL = app.college.url;
    process.env.EXPO_ROUTER_IMPORT_MODE = 'sync';
    Object.assign(AppState, { currentState: 'active' });
    const session = await startSession();
    if (!session) throw new Error('The app did not start.');
    app.session = session;
  });

  afterEach(async () => {
    await cleanup();
    await app.session.signOut({ keepDownloads: false });
  });

  afterAll(async () => {
    await app.session?.close();
    await app.college?.dispose();
    disposeDatabases();
  });

  return app;
}
