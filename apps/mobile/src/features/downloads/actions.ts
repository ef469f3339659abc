import type { Engine } from '@lectern/offline';
import { DOWNLOAD_DAYS } from '@lectern/offline/downloads';
import { router } from 'expo-router';
import { attempt } from '@/features/saving';
import { showToast } from '@/ui';
import { describeShortage, NETWORK_WAITS } from './words';

/** Queues classes or their updates, and says so at once if they do not fit or must wait. */
export function request(engine: Engine, classIds: string[]): void {
  const { downloads } = engine;
  const requested = downloads.request(classIds).then((outcome) => {
    if (outcome.kind === 'no-space') {
      const manage = { label: 'Manage', onPress: () => router.navigate('/downloads') };
      const action = downloads.totalBytes > 0 ? manage : undefined;
      showToast(describeShortage(outcome), { error: true, action });
    }
    if (outcome.kind !== 'queued' || !outcome.wait) return;
    const { title, message, goAhead } = NETWORK_WAITS[outcome.wait];
    const onPress = (): void => attempt(engine, downloads.goAhead(classIds));
    showToast(outcome.wait === 'unknown-network' ? message : title, {
      action: goAhead ? { label: goAhead, onPress } : undefined,
    });
  });
  attempt(engine, requested);
}

export function renew(engine: Engine, classIds: string[]): void {
  showToast('Renewing…');
  const renewed = engine.downloads.renew(classIds).then((failure) => {
    if (failure) showToast(`Couldn't renew. ${failure.message}`, { error: true });
    else showToast(`Renewed for ${DOWNLOAD_DAYS} days`);
  });
  attempt(engine, renewed);
}
