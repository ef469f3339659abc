import type { Core } from '../core';

export class Downloads {
  constructor(readonly core: Core) {}

  async load(): Promise<void> {}
}
