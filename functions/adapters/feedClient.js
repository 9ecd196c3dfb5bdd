// The feed catalogue, and HTTP for addresses that users and publishers supply. The agents check
// each resolved IP address when connecting, which also covers redirects and DNS rebinding.

import { readFile } from 'node:fs/promises';
import { once } from 'es-toolkit/function';
import { AppError } from '../domain/errors.js';
import { FEED_TIMEOUT_MS, MAX_FEED_BYTES } from '../domain/news/limits.js';

const CATALOG_URL = new URL('../data/feed-catalog.csv', import.meta.url);
const MAX_REDIRECT_COUNT = 5;
const REQUEST_HEADERS = {
  'user-agent': 'Rostrum/1.0 (feed reader)',
  accept: 'application/rss+xml, application/atom+xml, application/xml;q=0.9, */*;q=0.8',
};

async function readCatalog() {
  const { default: papaparse } = await import('papaparse');
  return papaparse.parse(await readFile(CATALOG_URL, 'utf8'), {
    header: true,
    skipEmptyLines: true,
  }).data;
}

/** Counts decompressed bytes, so a small gzip body cannot expand past the limit. */
async function readBody(stream) {
  const chunks = [];
  let byteCount = 0;
  for await (const chunk of stream) {
    byteCount += chunk.length;
    if (byteCount > MAX_FEED_BYTES) {
      throw new AppError('feed_too_large', `The response body exceeds ${MAX_FEED_BYTES} bytes`);
    }
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

function convertRequestError(error, signal) {
  if (error instanceof AppError) return error;
  if (signal.aborted)
    return new AppError('feed_timeout', 'The response did not end within timeoutMs');
  // request-filtering-agent gives its errors no code. Their message names the resolved address.
  if (/^DNS lookup .* is not allowed/.test(error.message)) {
    return new AppError('feed_blocked', 'url resolves to an address that is not public');
  }
  return new AppError(
    'feed_unreachable',
    `The request failed with ${error.response?.statusCode ?? error.code}`,
  );
}

/** @param agentOptions Options of request-filtering-agent. Production passes none. */
export function createFeedClient({ agentOptions, timeoutMs = FEED_TIMEOUT_MS } = {}) {
  const loadHttpClient = once(async () => {
    const [{ got }, agents] = await Promise.all([import('got'), import('request-filtering-agent')]);
    return got.extend({
      agent: {
        http: new agents.RequestFilteringHttpAgent(agentOptions),
        https: new agents.RequestFilteringHttpsAgent(agentOptions),
      },
      headers: REQUEST_HEADERS,
      maxRedirects: MAX_REDIRECT_COUNT,
      retry: { limit: 0 },
    });
  });

  return {
    /** Resolves to `[{ country, region, city, name, url, language, topic, latitude, longitude }]`. */
    loadCatalog: once(readCatalog),

    /**
     * Resolves to `{ isModified, bytes, url, charset, etag, lastModified }`, where `url` follows
     * redirects, or throws a `feed_*` AppError. With validators the request is conditional.
     */
    async fetchDocument(url, { etag, lastModified } = {}) {
      const httpClient = await loadHttpClient();
      // got's own timeouts restart at each redirect; one signal covers the whole exchange.
      const signal = AbortSignal.timeout(timeoutMs);
      const headers = {
        'if-none-match': etag ?? undefined,
        'if-modified-since': lastModified ?? undefined,
      };
      const stream = httpClient.stream(url, { headers, signal });
      try {
        const bytes = await readBody(stream);
        const { response } = stream;
        return {
          isModified: response.statusCode !== 304,
          bytes,
          url: response.url,
          charset: response.headers['content-type']?.match(/charset="?([\w-]+)/i)?.[1],
          etag: response.headers.etag ?? null,
          lastModified: response.headers['last-modified'] ?? null,
        };
      } catch (error) {
        throw convertRequestError(error, signal);
      } finally {
        // An ended got stream still listens to its signal, and would emit an unhandled error.
        stream.destroy();
      }
    },
  };
}
