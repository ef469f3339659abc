import type { NetworkState } from 'expo-network';

export const { NetworkStateType } = jest.requireActual('expo-network');

const listeners = new Set<(state: NetworkState) => void>();
let state: NetworkState = { type: NetworkStateType.WIFI, isConnected: true };

/** Changes only what the platform reports. Stop the server to make requests fail too. */
export function setNetwork(type: string, more: NetworkState = {}): void {
  const isConnected = type !== 'NONE';
  state = { type: NetworkStateType[type], isConnected, isInternetReachable: isConnected, ...more };
  for (const listener of listeners) listener(state);
}

export async function getNetworkStateAsync(): Promise<NetworkState> {
  return state;
}

export function addNetworkStateListener(listener: (state: NetworkState) => void) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}
