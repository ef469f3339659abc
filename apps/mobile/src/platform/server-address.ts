import Constants from 'expo-constants';
import { developmentOrigin, releaseOrigin } from './server-address-rule';

/** The server's origin, without `/api` or a trailing slash. Throws when the setting is unusable. */
export function serverAddress(): string {
  const setting: string | undefined = process.env.EXPO_PUBLIC_API_URL;
  if (__DEV__) return developmentOrigin(setting, Constants.expoConfig?.hostUri);
  return releaseOrigin(setting);
}
