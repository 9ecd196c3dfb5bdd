import { addEventListener, configure } from '@react-native-community/netinfo';
import { MINUTE_MS } from '../../../functions/domain/time.js';

// Each probe invokes a function. A change of network is reported at once, whatever the interval.
const PROBE_INTERVAL_MS = 5 * MINUTE_MS;

export function createNetwork({ publicBaseUrl }) {
  // iOS probes this URL; by default it would be a Google host.
  configure({
    reachabilityUrl: `${publicBaseUrl}/ping`,
    reachabilityLongTimeout: PROBE_INTERVAL_MS,
  });
  return {
    /** Calls `listener(isOnline)` now and on every change. Unknown (null) counts as online. */
    subscribe: (listener) =>
      addEventListener((state) =>
        listener(state.isConnected !== false && state.isInternetReachable !== false),
      ),
  };
}
