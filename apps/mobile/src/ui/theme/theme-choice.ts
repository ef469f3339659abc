import { useMMKVString } from 'react-native-mmkv';
import { deviceSettings } from '@/platform/settings';
import { useSystemScheme } from './system-scheme';
import type { Scheme } from './themes';

export type ThemeChoice = Scheme | 'system';

/** The theme picked on this device, and the scheme that it comes to right now. */
export function useThemeChoice(): {
  choice: ThemeChoice;
  scheme: Scheme;
  choose: (choice: ThemeChoice) => void;
} {
  const [stored, choose] = useMMKVString('theme', deviceSettings);
  const system = useSystemScheme();
  const choice = stored === 'light' || stored === 'dark' ? stored : 'system';
  return { choice, scheme: choice === 'system' ? system : choice, choose };
}
