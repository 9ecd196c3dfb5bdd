import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { test } from 'node:test';
import { LOOPBACK_HOST } from '../../../dev/addresses.js';
import { createSmsGateway } from '../../../functions/adapters/smsGateway.js';

const MESSAGE = { from: '+12025550199', to: '+12025550100', text: 'Hello' };

async function startGateway(testContext, handleRequest) {
  const server = createServer(handleRequest).listen(0, LOOPBACK_HOST);
  await once(server, 'listening');
  testContext.after(() => server.close());
  const baseUrl = `http://${LOOPBACK_HOST}:${server.address().port}`;
  return { server, ...createSmsGateway({ baseUrl, username: 'user', password: 'password' }) };
}

for (const [status, expected] of [
  [202, 'sent'],
  [400, 'failed'],
  [503, 'transient'],
  [504, 'unconfirmed'],
]) {
  test(`status ${status} is ${expected}`, async (testContext) => {
    const { sendSms } = await startGateway(testContext, (request, response) =>
      response.writeHead(status).end(),
    );
    assert.equal((await sendSms(MESSAGE)).outcome, expected);
  });
}

test('a connection dropped after the request is unconfirmed', async (testContext) => {
  const { sendSms } = await startGateway(testContext, (request) => request.socket.destroy());
  assert.equal((await sendSms(MESSAGE)).outcome, 'unconfirmed');
});

test('a refused connection is transient', async (testContext) => {
  const { server, sendSms } = await startGateway(testContext);
  await once(server.close(), 'close');
  assert.equal((await sendSms(MESSAGE)).outcome, 'transient');
});

test('a text past three segments fails instead of being cut', async (testContext) => {
  const { sendSms } = await startGateway(testContext, (request, response) =>
    response.writeHead(202).end(),
  );
  assert.equal((await sendSms({ ...MESSAGE, text: 'ë'.repeat(202) })).reason, 'too_long');
});
