import type { SecretStore } from '@lectern/offline';
import { settings } from './settings';

const KEY = 'sign-in';

/** A browser has no keychain, so the token stays with the origin's other settings. */
export const secrets: SecretStore = {
  read: async () => settings.get(KEY) ?? null,
  write: async (secret) => settings.set(KEY, secret),
  clear: async () => settings.remove(KEY),
};
