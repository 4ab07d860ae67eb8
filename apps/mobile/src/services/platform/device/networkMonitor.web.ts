import type { NetworkMonitor } from './types';

/** NetInfo's web build listens to `navigator.connection`, which misses online and offline events. */
export function createNetworkMonitor(): NetworkMonitor {
  return {
    subscribeToConnectivity(listener) {
      const controller = new AbortController();
      const reportConnectivity = (): void => listener(navigator.onLine);
      for (const type of ['online', 'offline'])
        window.addEventListener(type, reportConnectivity, { signal: controller.signal });
      reportConnectivity();
      return () => controller.abort();
    },
  };
}
