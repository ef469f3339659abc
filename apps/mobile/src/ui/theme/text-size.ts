import { useWindowDimensions } from 'react-native';

/** A font size or line height that follows the reader's text size, as phones do by themselves. */
export function scalable(points: number): number {
  return points;
}

/** The reader's text size: 1 as a rule, 2 at 200%. */
export function useTextScale(): number {
  return useWindowDimensions().fontScale;
}
