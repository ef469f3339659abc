import type { Answers } from '../answers';
import type { Core } from '../core';
import type { Downloads } from '../downloads';

export class ReviewList {
  constructor(
    readonly core: Core,
    readonly answers: Answers,
    readonly downloads: Downloads,
  ) {}

  async load(): Promise<void> {}
}
