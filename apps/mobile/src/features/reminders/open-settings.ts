import { Linking } from 'react-native';
import { showToast } from '@/ui';

/** Opens Lectern's page in the phone's settings. */
export function openSettings(): void {
  Linking.openSettings().catch(() =>
    showToast("Couldn't open the settings. Find Lectern in your phone's Settings app.", {
      error: true,
    }),
  );
}
