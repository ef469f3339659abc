import { afterEach, describe, expect, test, vi } from 'vitest';
import { Device } from '../../src/device';
import { PendingWrites } from '../../src/sync/pending-writes';
import { simulate } from './simulate';

const seeds = (count) => Array.from({ length: count }, (_, index) => index + 1);

test.each(seeds(40))('two phones lose nothing and converge, seed %i', simulate);

describe('the simulation catches a planted bug', () => {
  afterEach(() => vi.restoreAllMocks());

  async function simulateUntilFailure() {
    for (const seed of seeds(200)) await simulate(seed);
  }

  test('an answer that settles progress newer than what was sent', async () => {
    vi.spyOn(PendingWrites.prototype, 'replacePayload').mockImplementation(
      function (batch, write, payload) {
        this.store(batch, { ...write, payload });
      },
    );
    await expect(simulateUntilFailure()).rejects.toThrow(/played seconds/);
  });

  test("stamps taken from the phone's own clock", async () => {
    vi.spyOn(Device.prototype, 'noteServerTime').mockImplementation(() => undefined);
    await expect(simulateUntilFailure()).rejects.toThrow(/the position watched last|the last/);
  });
});
