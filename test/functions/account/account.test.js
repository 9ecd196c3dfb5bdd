import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { setAccountLimits } from '../../../functions/handlers/account/setAccountLimits.js';
import { readProfile } from '../../../functions/server/records.js';
import { startSmtpServer } from '../../fakes/startSmtpServer.js';
import { createTestServer } from '../../support/createTestServer.js';

const smtp = await startSmtpServer();
const server = await createTestServer({ settings: smtp.settings });
after(() => Promise.all([server.close(), smtp.close()]));

const findProfile = ({ uid }) => readProfile(server.context.firestore, uid);
const readLastCode = ({ email }) => smtp.findMessages(email).at(-1).text.match(/\d{6}/)[0];
const postDeletionForm = (values) =>
  fetch(`${server.baseUrl}/accountDeletion`, { method: 'POST', body: new URLSearchParams(values) });

test('the web page deletes an account with the emailed code', async () => {
  const account = await server.createAccount();
  await postDeletionForm({ email: ` ${account.email.toUpperCase()}` });
  await postDeletionForm({ email: account.email, code: readLastCode(account) });
  assert.equal(await findProfile(account), null);
});

test('the web page does not accept a sign-in code', async () => {
  const account = await server.createAccount();
  await server.call('requestCode', { email: account.email });
  const response = await postDeletionForm({ email: account.email, code: readLastCode(account) });
  assert.equal(response.status, 400);
  assert.notEqual(await findProfile(account), null);
});

test('a signed-out device learns that its account was deleted', async () => {
  const account = await server.createAccount();
  await server.call('deleteAccount', {}, account);
  const status = await server.call('getAccountStatus', { profile_id: account.uid });
  assert.deepEqual(status, { is_deleted: true });
});

test('a disabled account is not reported as deleted', async () => {
  const account = await server.createAccount();
  await server.context.auth.updateUser(account.uid, { disabled: true });
  const status = await server.call('getAccountStatus', { profile_id: account.uid });
  assert.deepEqual(status, { is_deleted: false });
});

test("the operator sets an account's limits", async () => {
  const account = await server.createAccount();
  await setAccountLimits(server.context, account.email, { ai_credits_limit: '2000' });
  assert.equal((await findProfile(account)).ai_credits_limit, 2000);
});

test('a limit that is not a whole number is refused by name', async () => {
  await assert.rejects(
    setAccountLimits(server.context, 'dana@example.org', { daily_sms_limit: 'many' }),
    /daily_sms_limit/,
  );
});
