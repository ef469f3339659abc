import { useWindowDimensions } from 'react-native';

const NARROW_WIDTH = 360;

/** True on the smallest phones, where some labels need a shorter form. */
export function useIsNarrow(): boolean {
  return useWindowDimensions().width < NARROW_WIDTH;
}
