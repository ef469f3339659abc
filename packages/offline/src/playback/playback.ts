import type { Core } from '../core';
import type { Downloads } from '../downloads';

export class Playback {
  constructor(
    readonly core: Core,
    readonly downloads: Downloads,
  ) {}

  async load(): Promise<void> {}
}
