import { MAX_CLOCK_SKEW_MS } from '../../functions/domain/clockSkew.js';

/** Resolves to true when `clock` is further than MAX_CLOCK_SKEW_MS from the server's. */
export async function detectWrongClock({ backend, clock }) {
  // The app may be suspended during the call, so the server's time is compared with both ends.
  const requestTimeMs = clock.now().getTime();
  const { now } = await backend.callFunction('getServerTime');
  const responseTimeMs = clock.now().getTime();
  const serverTimeMs = Date.parse(now);
  return (
    requestTimeMs - serverTimeMs > MAX_CLOCK_SKEW_MS ||
    serverTimeMs - responseTimeMs > MAX_CLOCK_SKEW_MS
  );
}
