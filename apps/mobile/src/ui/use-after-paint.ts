import { useEffect, useState } from 'react';

/**
 * The value as it was at the last paint, for the part of a screen that can wait a frame.
 * `useDeferredValue` does not wait for the paint, so what it defers can still hold it up.
 */
export function useAfterPaint<Value>(value: Value, atFirst: Value = value): Value {
  const [painted, setPainted] = useState(() => atFirst);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const frame = requestAnimationFrame(() => {
      timer = setTimeout(() => setPainted(() => value));
    });
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, [value]);
  return painted;
}
