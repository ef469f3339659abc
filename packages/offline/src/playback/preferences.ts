import { action, makeObservable, observable } from 'mobx';
import type { SettingsStore } from '../ports';

export const SPEEDS = [0.75, 1, 1.25, 1.5, 1.75, 2] as const;
export type Speed = (typeof SPEEDS)[number];

/** How one student likes to watch, remembered on this phone. */
export class Preferences {
  speed: Speed;
  captions: boolean;

  constructor(
    private readonly settings: SettingsStore,
    private readonly storageKey: string,
  ) {
    const speed = Number(settings.get(this.keyOf('speed')));
    this.speed = SPEEDS.find((known) => known === speed) ?? 1;
    this.captions = settings.get(this.keyOf('captions')) === 'true';
    makeObservable(this, {
      speed: observable,
      captions: observable,
      setSpeed: action,
      setCaptions: action,
    });
  }

  setSpeed(speed: Speed): void {
    this.speed = speed;
    this.settings.set(this.keyOf('speed'), String(speed));
  }

  setCaptions(shown: boolean): void {
    this.captions = shown;
    this.settings.set(this.keyOf('captions'), String(shown));
  }

  private keyOf(name: string): string {
    return `playback-${name}:${this.storageKey}`;
  }
}
