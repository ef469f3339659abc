import type { NetworkKind, NetworkMonitor } from '@lectern/offline';
import * as Network from 'expo-network';

// `isInternetReachable` is left unread: Android denies it on a network that only reaches the college.
function kindOf({ type, isConnected }: Network.NetworkState): NetworkKind {
  const { NONE, WIFI, ETHERNET, CELLULAR } = Network.NetworkStateType;
  if (type === NONE || isConnected === false) return 'none';
  if (type === WIFI || type === ETHERNET) return 'wifi';
  return type === CELLULAR ? 'cellular' : 'unknown';
}

export const network: NetworkMonitor = {
  read: async () => kindOf(await Network.getNetworkStateAsync()),
  subscribe(listener) {
    const subscription = Network.addNetworkStateListener((state) => listener(kindOf(state)));
    return () => subscription.remove();
  },
};
