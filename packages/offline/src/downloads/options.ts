import { observable, runInAction } from 'mobx';
import type { SettingsStore } from '../ports';

export type DownloadOption = 'mobileData' | 'keepAhead' | 'removeWatched';

/** The student's switches, all off at first. Mobile data is a choice for the whole phone. */
export class DownloadOptions {
  private readonly keys: Record<DownloadOption, string>;
  private readonly on = observable.set<DownloadOption>();

  constructor(
    private readonly settings: SettingsStore,
    storageKey: string,
  ) {
    this.keys = {
      mobileData: 'downloads:mobile-data',
      keepAhead: `downloads:keep-ahead:${storageKey}`,
      removeWatched: `downloads:remove-watched:${storageKey}`,
    };
    for (const option of Object.keys(this.keys) as DownloadOption[]) {
      if (settings.get(this.keys[option]) === 'on') this.on.add(option);
    }
  }

  isOn(option: DownloadOption): boolean {
    return this.on.has(option);
  }

  set(option: DownloadOption, on: boolean): void {
    this.settings.set(this.keys[option], on ? 'on' : 'off');
    runInAction(() => (on ? this.on.add(option) : this.on.delete(option)));
  }
}
