import { createMMKV } from 'react-native-mmkv';

/** Small settings of this device. On the web MMKV keeps them in localStorage. */
export const deviceSettings = createMMKV({ id: 'lectern' });
