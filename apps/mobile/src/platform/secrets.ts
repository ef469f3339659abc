import type { SecretStore } from '@lectern/offline';
import * as SecureStore from 'expo-secure-store';

const KEY = 'sign-in';

// By default iOS hides the token from a background task that runs while the phone is locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secrets: SecretStore = {
  read: () => SecureStore.getItemAsync(KEY, OPTIONS),
  write: (secret) => SecureStore.setItemAsync(KEY, secret, OPTIONS),
  clear: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
};
