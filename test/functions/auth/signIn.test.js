import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { countBy } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import { CODE_LIFETIME_MS, MAX_CODE_ATTEMPTS } from '../../../functions/domain/auth/signInCode.js';
import {
  ADDRESS_RATE_LIMITS,
  CALLER_RATE_LIMIT,
} from '../../../functions/handlers/auth/emailCodes.js';
import { startSmtpServer } from '../../fakes/startSmtpServer.js';
import { createTestServer } from '../../support/createTestServer.js';
import { createUniqueEmail } from '../../support/inbox.js';

const smtp = await startSmtpServer({
  onRcptTo: ({ address }, session, callback) =>
    callback(address.startsWith('unknown@') ? new Error('No such mailbox') : null),
});
const server = await createTestServer({ settings: smtp.settings });
after(() => Promise.all([server.close(), smtp.close()]));

async function requestCode(email = createUniqueEmail()) {
  await server.call('requestCode', { email });
  const code = smtp.messages.at(-1).text.match(/\d{6}/)[0];
  return { email, code, wrongCode: code === '000000' ? '111111' : '000000' };
}

async function verifyCode(email, code) {
  const { token } = await server.call('verifyCode', { email, code });
  return JSON.parse(Buffer.from(token.split('.')[1], 'base64url')).uid;
}

test('a correct code signs in a user whose uid is a UUID', async () => {
  const { email, code } = await requestCode();
  assert.match(await verifyCode(email, code), /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/);
});

test('a code works once', async () => {
  const { email, code } = await requestCode();
  await verifyCode(email, code);
  await assert.rejects(verifyCode(email, code), { code: 'code_expired' });
});

test('a code expires after CODE_LIFETIME_MS', async () => {
  const { email, code } = await requestCode();
  server.context.clock.advanceTime(CODE_LIFETIME_MS);
  await assert.rejects(verifyCode(email, code), { code: 'code_expired' });
});

test('a code pasted with a space is accepted', async () => {
  const { email, code } = await requestCode();
  assert.ok(await verifyCode(email, `${code.slice(0, 3)} ${code.slice(3)}`));
});

test('addresses that differ in case and padding are one account', async () => {
  const firstUid = await verifyCode(
    'dana@example.org',
    (await requestCode(' Dana@Example.org ')).code,
  );
  const secondUid = await verifyCode(
    'DANA@example.org',
    (await requestCode('dana@example.org')).code,
  );
  assert.equal(firstUid, secondUid);
});

test('rejects the correct code after MAX_CODE_ATTEMPTS failed attempts', async () => {
  const { email, code, wrongCode } = await requestCode();
  for (let attempt = 0; attempt < MAX_CODE_ATTEMPTS; attempt += 1) {
    await assert.rejects(verifyCode(email, wrongCode), { code: 'code_incorrect' });
  }
  await assert.rejects(verifyCode(email, code), { code: 'code_locked' });
});

test('compares only MAX_CODE_ATTEMPTS of 12 parallel guesses', async () => {
  const { email, wrongCode } = await requestCode();
  const results = await Promise.allSettled(range(12).map(() => verifyCode(email, wrongCode)));
  assert.equal(countBy(results, ({ reason }) => reason.code).code_incorrect, MAX_CODE_ATTEMPTS);
});

test('stores neither the code nor the address', async () => {
  const { email, code } = await requestCode();
  const { docs } = await server.context.firestore.collection('sign_in_codes').get();
  const storedValues = docs.flatMap((snapshot) => [snapshot.id, ...Object.values(snapshot.data())]);
  assert.ok(!storedValues.includes(code) && !storedValues.includes(email));
});

test('answers alike for an address with an account and one without', async () => {
  const { email } = await server.createAccount();
  assert.deepEqual(
    await server.call('requestCode', { email }),
    await server.call('requestCode', { email: createUniqueEmail() }),
  );
});

test('limits the codes sent to one address', async () => {
  const email = createUniqueEmail();
  await Promise.all(range(ADDRESS_RATE_LIMITS[0].maxCount).map(() => requestCode(email)));
  await assert.rejects(requestCode(email), { code: 'rate_limited' });
});

test('limits one caller, whatever it prepends to X-Forwarded-For', async () => {
  const requestAsCaller = (index) =>
    server.call(
      'requestCode',
      { email: createUniqueEmail() },
      { address: `forged-${index}, caller` },
    );
  await Promise.all(range(CALLER_RATE_LIMIT.maxCount).map(requestAsCaller));
  await assert.rejects(requestAsCaller('last'), { code: 'rate_limited' });
});

test('reports a refused recipient', async () => {
  await assert.rejects(requestCode('unknown@example.org'), { code: 'mail_failed' });
});

test('does not adopt a password user that someone else registered for the address', async () => {
  const { email, code } = await requestCode();
  const { uid } = await server.context.auth.createUser({ email, password: 'not-the-owner' });
  assert.notEqual(await verifyCode(email, code), uid);
});
