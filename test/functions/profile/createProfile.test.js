import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { buildSampleProfile } from '../../../src/data/sample/profile.js';
import { createTestServer } from '../../support/createTestServer.js';
import { createUniqueEmail } from '../../support/inbox.js';

const server = await createTestServer();
after(server.close);

const INPUT = buildSampleProfile('official', new Date());
const createUser = () =>
  server.context.auth.createUser({ email: createUniqueEmail(), emailVerified: true });

test('stores the chosen role', async () => {
  const { profile } = await server.call('createProfile', INPUT, await createUser());
  assert.equal(profile.role, 'official');
});

test('ignores a date that the chosen role does not have', async () => {
  const input = { ...INPUT, election_date: '2099-11-03' };
  const { profile } = await server.call('createProfile', input, await createUser());
  assert.deepEqual([profile.election_date, profile.term_end_date], [null, INPUT.term_end_date]);
});

test('ignores credits in the input', async () => {
  const { profile } = await server.call(
    'createProfile',
    { ...INPUT, ai_credits_limit: 9999 },
    await createUser(),
  );
  assert.deepEqual([profile.ai_credits_used, profile.ai_credits_limit], [0, 500]);
});

test('a second call resets neither credits nor role', async () => {
  const account = await server.createAccount({ profile: { ai_credits_used: 500 } });
  const { profile } = await server.call('createProfile', INPUT, account);
  assert.deepEqual([profile.ai_credits_used, profile.role], [500, 'candidate']);
});

test("refuses a deleted user's token", async () => {
  await assert.rejects(server.call('createProfile', INPUT, { uid: 'deleted' }), {
    code: 'unauthenticated',
  });
});

test('refuses an unknown time_zone', async () => {
  const input = { ...INPUT, time_zone: 'Mars/Olympus' };
  await assert.rejects(server.call('createProfile', input, await createUser()), {
    code: 'invalid_input',
  });
});
