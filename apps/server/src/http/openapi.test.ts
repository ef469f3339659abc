import { expect, test } from 'vitest';
import { openApiDocument } from './openapi';

// After a change to the contract: ./run pnpm exec vitest run --project server openapi --update
test('docs/openapi.json is current', async () => {
  await expect(`${JSON.stringify(openApiDocument(), null, 2)}\n`).toMatchFileSnapshot(
    '../../../../docs/openapi.json',
  );
});
