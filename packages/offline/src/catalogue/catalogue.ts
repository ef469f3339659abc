import type { Core } from '../core';

export class Catalogue {
  constructor(readonly core: Core) {}

  async load(): Promise<void> {}
}
