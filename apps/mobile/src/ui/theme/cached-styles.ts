import { StyleSheet, type TextStyle } from 'react-native';

/**
 * Makes a style from one of a few values, once for each. A style written inline is worked out again
 * at every render.
 * @example const squareOf = cachedStyle((side: number) => ({ width: side, height: side }));
 */
export function cachedStyle<Value extends string | number, const Style extends TextStyle>(
  describe: (value: Value) => Style,
): (value: Value) => Style {
  const known = new Map<Value, Style>();
  return (value) => {
    let style = known.get(value);
    if (!style) known.set(value, (style = StyleSheet.create({ style: describe(value) }).style));
    return style;
  };
}

export const inkOf = cachedStyle((color: string) => ({ color }));
export const fillOf = cachedStyle((backgroundColor: string) => ({ backgroundColor }));
