import { expect, test } from 'vitest';
import { essayLengthProblem } from './essays';

test('an essay has 20 to 5,000 characters', () => {
  expect(essayLengthProblem('a'.repeat(19))).toBe('Write at least 20 characters. You have 19.');
  expect(essayLengthProblem('a'.repeat(20))).toBeNull();
  expect(essayLengthProblem('a'.repeat(5_000))).toBeNull();
  expect(essayLengthProblem('a'.repeat(5_001))).toMatch(/at most 5000/);
});

test('space at the ends does not count, and a character outside the basic plane counts once', () => {
  expect(essayLengthProblem(`short${' '.repeat(30)}`)).toMatch(/You have 5\./);
  expect(essayLengthProblem('𝑥'.repeat(5_000))).toBeNull();
});
