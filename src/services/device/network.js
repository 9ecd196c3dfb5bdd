import { addEventListener, configure } from '@react-native-community/netinfo';

export function createNetwork({ publicBaseUrl }) {
  // iOS probes this URL; by default it would be a Google host.
  configure({ reachabilityUrl: `${publicBaseUrl}/ping` });
  return {
    /** Calls `listener(isOnline)` now and on every change. Unknown (null) counts as online. */
    subscribe: (listener) =>
      addEventListener((state) =>
        listener(state.isConnected !== false && state.isInternetReachable !== false),
      ),
  };
}
