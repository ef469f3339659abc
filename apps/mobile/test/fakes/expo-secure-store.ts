import { Platform } from 'react-native';

export const WHEN_UNLOCKED = 5;
export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;

/** On iOS, a locked phone refuses to read what was saved with the default accessibility. */
export const keychain = {
  locked: false,
  items: new Map<string, { value: string; accessible: number }>(),
};

function check(key: string): void {
  if (!/^[\w.-]+$/.test(key)) throw new Error('Invalid key provided to SecureStore.');
}

export async function setItemAsync(
  key: string,
  value: string,
  { keychainAccessible = WHEN_UNLOCKED } = {},
): Promise<void> {
  check(key);
  keychain.items.set(key, { value, accessible: keychainAccessible });
}

export async function getItemAsync(key: string): Promise<string | null> {
  check(key);
  const item = keychain.items.get(key);
  if (Platform.OS === 'ios' && keychain.locked && item?.accessible === WHEN_UNLOCKED) {
    throw new Error('User interaction is not allowed.');
  }
  return item?.value ?? null;
}

export async function deleteItemAsync(key: string): Promise<void> {
  check(key);
  keychain.items.delete(key);
}
