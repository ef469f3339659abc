import { expect, test } from 'vitest';
import { stableId } from './ids';

test('stored ids never change between releases', () => {
  expect(stableId('course', 'computer-science')).toMatchInlineSnapshot(
    `"c6c57615-6c76-5872-ad8f-769444342071"`,
  );
});

test('parts do not run together', () => {
  expect(stableId('a/b', 'c')).not.toBe(stableId('a', 'b/c'));
});
