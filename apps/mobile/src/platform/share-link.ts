import { createURL } from 'expo-linking';
import { Share } from 'react-native';

/** `offered` means that the system's share sheet has spoken for itself. */
export type Sharing = 'offered' | 'copied';

/** Hands a link to one of the app's screens to the student. Rejects if it could not. */
export async function shareLink(path: string, query: string): Promise<Sharing> {
  await Share.share({ message: createURL(path.replace(/^\//, '')) + query });
  return 'offered';
}
