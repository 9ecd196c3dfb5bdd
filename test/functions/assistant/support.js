import { randomUUID } from 'node:crypto';
import { after, beforeEach } from 'node:test';
import { readProfile } from '../../../functions/server/records.js';
import { startModelServer } from '../../fakes/startModelServer.js';
import { createTestServer } from '../../support/createTestServer.js';

/** The real callables and model adapter, in front of a local model server that each test resets. */
export async function setUpAssistant() {
  const model = await startModelServer();
  const server = await createTestServer({ settings: model.settings });
  beforeEach(() => {
    model.requests.length = 0;
    model.respond = () => ({ content: 'Model text.' });
  });
  after(async () => {
    model.close();
    await server.close();
  });

  return {
    model,
    server,
    callAssistant: (name, input, account) =>
      server.call(name, { request_id: randomUUID(), ...input }, account),
    readCreditsUsed: async ({ uid }) =>
      (await readProfile(server.context.firestore, uid)).ai_credits_used,
  };
}

export function getPromptText(request) {
  return request.messages.map(({ content }) => content).join('\n');
}
