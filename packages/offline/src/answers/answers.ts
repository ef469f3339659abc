import type { Core } from '../core';

export class Answers {
  constructor(readonly core: Core) {}

  async load(): Promise<void> {}
}
