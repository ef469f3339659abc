import type { Core } from '../core';

export class Essays {
  constructor(readonly core: Core) {}

  async load(): Promise<void> {}
}
