import { useTextScale } from './text-size';

const LARGE_ABOVE = 1.4;

/** Whether the reader's text is so large that things which stand side by side should be stacked. */
export function useLargeText(): boolean {
  return useTextScale() > LARGE_ABOVE;
}
