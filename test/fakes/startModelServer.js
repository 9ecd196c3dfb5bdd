// A local HTTP server that speaks the OpenAI-compatible chat protocol.

import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { setTimeout as delay } from 'node:timers/promises';

/**
 * `respond(requestBody)`, which a test may replace on the returned object, gives
 * `{ content, refusal, finishReason, status, delayMs }`. `settings` configure the real adapter.
 */
export async function startModelServer(respond = () => ({ content: 'Model text.' })) {
  const model = { requests: [], respond };
  const server = createServer(async (request, response) => {
    const body = await json(request);
    model.requests.push(body);
    const {
      content = null,
      refusal = null,
      finishReason = 'stop',
      status = 200,
      delayMs = 0,
    } = await model.respond(body);
    await delay(delayMs);
    const choices = [
      { index: 0, finish_reason: finishReason, message: { role: 'assistant', content, refusal } },
    ];
    response
      .writeHead(status, { 'content-type': 'application/json' })
      .end(JSON.stringify({ choices }));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return Object.assign(model, {
    settings: {
      MODEL_BASE_URL: `http://127.0.0.1:${server.address().port}/v1`,
      MODEL_NAME: 'test-model',
    },
    close() {
      server.closeAllConnections();
      server.close();
    },
  });
}
