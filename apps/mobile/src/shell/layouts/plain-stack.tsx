import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

/** Each screen draws its own title and back button. */
export const NO_HEADER = { headerShown: false };

export function PlainStack(): ReactElement {
  return <Stack screenOptions={NO_HEADER} />;
}
