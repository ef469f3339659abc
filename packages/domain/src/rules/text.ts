/** Counts code points, less the space at both ends, so that phone and server always agree. */
export function countCharacters(text: string): number {
  return Array.from(text.trim()).length;
}
