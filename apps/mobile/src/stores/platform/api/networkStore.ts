import { create } from 'zustand';

interface NetworkState {
  /** The operating system reports a connection. */
  isConnected: boolean;
  /** The latest request got a response. */
  isServerReachable: boolean;
}

export const useNetworkStore = create<NetworkState>(() => ({
  isConnected: true,
  isServerReachable: true,
}));

export function useIsOffline(): boolean {
  return useNetworkStore((state) => !state.isConnected || !state.isServerReachable);
}
