import { type Engine, failures } from '@lectern/offline';
import { showToast } from '@/ui';

/** Runs a change that the student asked for, and tells them if it could not be stored. */
export function attempt(engine: Engine, change: Promise<unknown>): void {
  change.catch((error: unknown) => {
    engine.report(error);
    showToast(failures.notStored.message, { error: true });
  });
}
