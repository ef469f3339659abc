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
}

export function FaultScreen({ title, error, advice, retry }: FaultScreenProps): ReactElement {
  const cause = error instanceof Error ? error.message : String(error);
  return (
    <Screen>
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

/** Replaces the root layout when a screen throws, so it brings its own frame. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  return (
    <AppFrame>
      <FaultScreen
        title="Something went wrong"
        advice="Your progress and downloads are safe on this device."
        error={error}
        retry={retry}
      />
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
