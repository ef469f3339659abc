import { type ErrorBoundaryProps, router } from 'expo-router';
import type { ReactElement } from 'react';
import { Screen, StateView, Text } from '@/ui';
import { AppFrame } from './app-frame';

interface FaultScreenProps {
  title: string;
  error: unknown;
  /** What to do next. Without it, the error's own message says so. */
  advice?: string;
  retry?: () => Promise<void>;
  back?: true;
}

export function FaultScreen(props: FaultScreenProps): ReactElement {
  const { title, error, advice, retry, back } = props;
  const cause = error instanceof Error ? error.message : String(error);
  return (
    <Screen back={back}>
      <StateView
        kind="error"
        title={title}
        message={advice ?? cause}
        action={retry && { label: 'Try again', onPress: () => void retry() }}
      />
      {advice !== undefined && (
        <Text selectable variant="caption" tone="muted" center>
          {cause}
        </Text>
      )}
    </Screen>
  );
}

const CRASH = {
  title: 'Something went wrong',
  advice: 'Your progress and downloads are safe on this device.',
};

/** Replaces one screen that threw. The student can still leave it for the others. */
export function ScreenCrash(props: ErrorBoundaryProps): ReactElement {
  return <FaultScreen back {...CRASH} {...props} />;
}

/** Replaces the root layout when a layout threw, so it brings its own frame. */
export function AppCrash(props: ErrorBoundaryProps): ReactElement {
  return (
    <AppFrame>
      <FaultScreen {...CRASH} {...props} />
    </AppFrame>
  );
}

export function OpenElsewhereScreen(): ReactElement {
  return (
    <Screen>
      <StateView
        kind="empty"
        icon="browsers-outline"
        title="Lectern is open in another tab"
        message="Use that tab, or close it and Lectern will open here by itself."
      />
    </Screen>
  );
}

export function NotFoundScreen(): ReactElement {
  return (
    <Screen>
      <StateView
        kind="empty"
        icon="compass-outline"
        title="Page not found"
        message="This link doesn't lead anywhere in Lectern."
        action={{ label: 'Go to Home', onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}
