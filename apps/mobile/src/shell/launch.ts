import { SplashScreen } from 'expo-router';
import { keepWorkingWhenClosed } from '@/platform/background';
import { snoozeWhenClosed } from '@/platform/push';
import { reportError } from '@/platform/report-error';
import { startSession } from './startup';

/** What every launch does, with or without screens. The database opens while the fonts load. */
export function launch(): void {
  SplashScreen.preventAutoHideAsync().catch(reportError);
  void startSession();
  snoozeWhenClosed(startSession).catch(reportError);
  keepWorkingWhenClosed(async () => (await startSession())?.syncInBackground()).catch(reportError);
}
