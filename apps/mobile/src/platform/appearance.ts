import * as ScreenOrientation from 'expo-screen-orientation';
import * as SystemUI from 'expo-system-ui';
import { Appearance } from 'react-native';

/** Makes what the system draws (pickers, keyboard, the ground behind screens) match the theme. */
export async function matchSystemParts(
  choice: 'light' | 'dark' | 'system',
  ground: string,
): Promise<void> {
  Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
  await SystemUI.setBackgroundColorAsync(ground);
}

/** The app declares every orientation, so that the player's fullscreen may turn. */
export function holdPortrait(): Promise<void> {
  return ScreenOrientation.lockAsync(ScreenOrientation.OrientationLock.PORTRAIT_UP);
}
