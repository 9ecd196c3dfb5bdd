import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createTestServer } from '../../support/createTestServer.js';

const server = await createTestServer();
after(() => server.close());

test('stores the role with its dates', async () => {
  const account = await server.createAccount();
  const { profile } = await server.call(
    'updateRole',
    { role: 'official', term_end_date: '2031-06-30' },
    account,
  );
  assert.deepEqual([profile.role, profile.term_end_date], ['official', '2031-06-30']);
});

test('keeps the dates that the input omits', async () => {
  const account = await server.createAccount();
  const { profile } = await server.call('updateRole', { role: 'both' }, account);
  assert.equal(profile.election_date, account.profile.election_date);
});

test('ignores other server fields in the input', async () => {
  const account = await server.createAccount();
  const { profile } = await server.call(
    'updateRole',
    { role: 'both', ai_credits_limit: 9999 },
    account,
  );
  assert.equal(profile.ai_credits_limit, account.profile.ai_credits_limit);
});

for (const input of [
  { role: 'admin' },
  { role: 'both', election_date: '2027-02-30' },
  { role: 'both', office: ' ' },
]) {
  test(`rejects ${JSON.stringify(input)}`, async () => {
    await assert.rejects(server.call('updateRole', input, await server.createAccount()), {
      code: 'invalid_input',
    });
  });
}

test('rejects a caller without an ID token', async () => {
  await assert.rejects(server.call('updateRole', { role: 'both' }), { code: 'unauthenticated' });
});
