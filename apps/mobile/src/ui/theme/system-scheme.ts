import { useColorScheme } from 'react-native';
import type { Scheme } from './themes';

export function useSystemScheme(): Scheme {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}
