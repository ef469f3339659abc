import type { Core } from '../core';
import type { Essays } from '../essays';

export class Reminders {
  constructor(
    readonly core: Core,
    readonly essays: Essays,
  ) {}

  async load(): Promise<void> {}
}
