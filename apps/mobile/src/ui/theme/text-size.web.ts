import type * as Native from './text-size';

const REM = 16;

/** Browsers apply the reader's text size only to rem, which React Native's types leave out. */
export const scalable: typeof Native.scalable = (points) =>
  `${points / REM}rem` as unknown as number;

let textScale: number | undefined;

export const useTextScale: typeof Native.useTextScale = () => readTextScale();

// Read once, because asking for a computed style while rendering forces a layout.
function readTextScale(): number {
  textScale ??= Number.parseFloat(getComputedStyle(document.documentElement).fontSize) / REM;
  return textScale;
}
