import type { ObjectiveQuestion } from '../contract/content';
import type { ObjectiveAnswer } from '../contract/records';
import { percentOf } from './progress';
import { compareText } from './time';

export function isCorrect(
  question: Pick<ObjectiveQuestion, 'correctIndex'>,
  chosenIndex: number,
): boolean {
  return chosenIndex === question.correctIndex;
}

/** Each question's latest attempt, by question id. Ids settle ties alike on every device. */
export function latestAttempts(answers: Iterable<ObjectiveAnswer>): Map<string, ObjectiveAnswer> {
  const latest = new Map<string, ObjectiveAnswer>();
  for (const answer of answers) {
    const held = latest.get(answer.questionId);
    const order =
      held && (compareText(answer.answeredAt, held.answeredAt) || compareText(answer.id, held.id));
    if (order === undefined || order > 0) latest.set(answer.questionId, answer);
  }
  return latest;
}

export interface Accuracy {
  correct: number;
  answered: number;
  percent: number;
}

export function accuracyOf(latest: Iterable<ObjectiveAnswer>): Accuracy {
  const attempts = [...latest];
  const correct = attempts.filter((answer) => answer.correct).length;
  return { correct, answered: attempts.length, percent: percentOf(correct, attempts.length) };
}
