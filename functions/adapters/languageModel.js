// A client for any server that speaks the OpenAI-compatible chat protocol.

import { once } from 'es-toolkit/function';
import { AppError } from '../domain/errors.js';
import { SECOND_MS } from '../domain/time.js';

export const MODEL_TIMEOUT_MS = 100 * SECOND_MS;

function parseCompletion(completion) {
  const choice = completion?.choices?.[0];
  if (choice?.message?.refusal || choice?.finish_reason === 'content_filter') {
    throw new AppError('model_refused', 'The completion is a refusal');
  }
  if (choice && choice.finish_reason !== 'stop') {
    throw new AppError('model_truncated', `finish_reason is ${choice.finish_reason}, not stop`);
  }
  // Some servers leave reasoning in content, with or without the opening tag.
  const text = (choice?.message?.content ?? '')
    .replace(/^[\s\S]*<\/think>/, '')
    .replace(/<think>[\s\S]*$/, '')
    .trim();
  if (text === '') throw new AppError('model_empty', 'The completion has no content');
  return text;
}

/** `generateText({ messages })` resolves to non-empty text or throws a `model_*` AppError. */
export function createLanguageModel({ baseUrl, modelName, apiKey, timeoutMs = MODEL_TIMEOUT_MS }) {
  const loadClient = once(async () => {
    const { OpenAI } = await import('openai');
    // The constructor throws without a key, which a local server does not need.
    return new OpenAI({ baseURL: baseUrl, apiKey: apiKey || 'none', maxRetries: 0 });
  });

  async function requestCompletion(messages) {
    const client = await loadClient();
    // The client's own timeout ends at the response headers; a signal also covers the body.
    const signal = AbortSignal.timeout(timeoutMs);
    try {
      return await client.chat.completions.create({ model: modelName, messages }, { signal });
    } catch (error) {
      if (signal.aborted || error instanceof client.constructor.APIConnectionTimeoutError) {
        throw new AppError('model_timeout', `No completion within ${timeoutMs} ms`);
      }
      // error.message can quote the API key, and this message reaches the client.
      const cause = error.status ? `HTTP status ${error.status}` : error.constructor.name;
      throw new AppError('model_unavailable', `The completion request failed with ${cause}`);
    }
  }

  return {
    async generateText({ messages }) {
      // An empty baseURL would make the client fall back to OpenAI's host.
      if (!baseUrl) throw new AppError('model_unconfigured', 'MODEL_BASE_URL is not set');
      return parseCompletion(await requestCompletion(messages));
    },
  };
}
