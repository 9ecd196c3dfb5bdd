import { AppError } from '../../functions/domain/errors.js';
import { PROFILE } from '../../functions/domain/profile/collections.js';
import { createRecordMetadata } from '../../functions/domain/records/defineCollection.js';
import { buildSampleRecords } from '../../src/data/sample/index.js';
import { buildSampleProfile } from '../../src/data/sample/profile.js';
import { createMemoryServer } from './createMemoryServer.js';

export const FAKE_USER = { uid: 'user-1', email: 'dana@example.org' };

/**
 * The backend adapter's interface over a memory server, with FAKE_USER's profile in it.
 *
 * @param serverTime The Date that `getServerTime` reports.
 * @param records `[{ collection, records }]` to store; `hasSamples` adds the sample records.
 * @param functions Maps callable names to `(input) => result`. Others are unreachable.
 */
export function createFakeBackend({
  now = new Date(),
  serverTime = now,
  role = 'candidate',
  profile: overrides,
  records = [],
  hasSamples = false,
  isSignedIn = true,
  functions = {},
} = {}) {
  const server = createMemoryServer();
  const userListeners = new Set();
  const calls = [];
  let user = isSignedIn ? FAKE_USER : null;

  /** Creates or updates records as the server would. */
  function writeRecords(collection, valuesList) {
    const buildData = (values) => ({
      ...collection.defaults,
      ...createRecordMetadata({ id: values.id, profileId: FAKE_USER.uid, now }),
      ...server.readData(collection, values.id),
      ...values,
    });
    server.commitRecords(collection, valuesList.map(buildData));
  }

  async function setUser(nextUser) {
    user = nextUser;
    userListeners.forEach((listener) => listener(user));
  }

  const usage = { ai_credits_used: 0, ai_credits_by_type: {} };
  writeRecords(PROFILE, [
    { ...buildSampleProfile(role, now), ...usage, ...overrides, id: FAKE_USER.uid },
  ]);
  const samples = hasSamples
    ? buildSampleRecords({ profile: server.readData(PROFILE, FAKE_USER.uid), now })
    : [];
  [...samples, ...records].forEach((entry) => writeRecords(entry.collection, entry.records));

  return {
    server,
    calls,
    writeRecords,
    subscribeToUser(listener) {
      userListeners.add(listener);
      listener(user);
      return () => userListeners.delete(listener);
    },
    signIn: () => setUser(FAKE_USER),
    signOut: () => setUser(null),
    async callFunction(name, input) {
      // Every launch makes this call, so it stays out of `calls`.
      if (name === 'getServerTime') return { now: serverTime.toISOString() };
      calls.push({ name, input });
      if (!functions[name])
        throw new AppError('server_unreachable', `functions.${name} is not stubbed`);
      return functions[name](input);
    },
    createRemoteStore: () => server.remote,
  };
}
