import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createTestServer } from '../../support/createTestServer.js';
import { listCallableNames } from './support.js';

const PUBLIC_CALLABLES = ['getAccountStatus', 'requestCode', 'verifyCode'];

const server = await createTestServer();
const account = await server.createAccount();
after(server.close);

for (const name of listCallableNames(server)) {
  test(`${name} refuses malformed input`, async () => {
    await assert.rejects(server.call(name, 'not an object', account), { code: 'invalid_input' });
  });

  if (!PUBLIC_CALLABLES.includes(name)) {
    test(`${name} refuses a signed-out caller`, async () => {
      await assert.rejects(server.call(name, {}), { code: 'unauthenticated' });
    });
  }
}

test('a token whose account is gone is refused', async () => {
  await assert.rejects(server.call('exportAccount', {}, { uid: 'deleted' }), {
    code: 'account_missing',
  });
});

test("an id cannot address another account's path", async () => {
  const input = { collection_path: '../other/drafts' };
  await assert.rejects(server.call('exportAccount', input, account), { code: 'invalid_input' });
});
