/** Replaces control characters, so that what a student typed cannot steer a terminal. */
export function printable(line: string): string {
  return line.replace(/(?!\t)[\p{Cc}\p{Bidi_Control}]/gu, '\uFFFD');
}
