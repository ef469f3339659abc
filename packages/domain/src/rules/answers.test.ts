import { expect, test } from 'vitest';
import { accuracyOf, latestAttempts } from './answers';
import { toTime } from './time';

const answer = (id, questionId, atMs, correct) => ({
  id,
  questionId,
  answeredAt: toTime(atMs),
  correct,
});

test("accuracy counts only each question's latest attempt, in whatever order they arrive", () => {
  const answers = [
    answer('a', 'q1', 1, false),
    answer('b', 'q1', 2, true),
    answer('c', 'q2', 3, true),
    answer('d', 'q2', 3, false),
    answer('e', 'q3', 1, true),
  ];
  for (const list of [answers, answers.toReversed()]) {
    expect(accuracyOf(latestAttempts(list).values())).toEqual({
      correct: 2,
      answered: 3,
      percent: 66,
    });
  }
});
