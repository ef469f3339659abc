import type { SettingsStore } from '@lectern/offline';
import { createMMKV } from 'react-native-mmkv';

/** Small settings of this device. On the web MMKV keeps them in localStorage. */
export const deviceSettings = createMMKV({ id: 'lectern' });

export const settings: SettingsStore = {
  get: (key) => deviceSettings.getString(key),
  set: (key, value) => deviceSettings.set(key, value),
  remove: (key) => void deviceSettings.remove(key),
};
