import { limits } from '../contract/limits';
import { countCharacters } from './text';

/** Why the text cannot be submitted, or null when it can. */
export function essayLengthProblem(text: string): string | null {
  const count = countCharacters(text);
  if (count < limits.essayMinCharacters) {
    return `Write at least ${limits.essayMinCharacters} characters. You have ${count}.`;
  }
  if (count > limits.essayMaxCharacters) {
    return `Write at most ${limits.essayMaxCharacters} characters. You have ${count}.`;
  }
  return null;
}
