import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { escape } from 'es-toolkit/string';
import { LOOPBACK_HOST } from '../../dev/addresses.js';

/** Returns RSS 2.0 for `[{ title, text?, link?, guid?, date? }]`. A null `date` is left out. */
export function renderFeed(items, feedTitle = 'Test Gazette') {
  const renderItem = ({
    title,
    text = '',
    link = `/stories/${encodeURIComponent(title)}`,
    guid,
    date = new Date(),
  }) => {
    const pubDate = date instanceof Date ? date.toUTCString() : date;
    const elements = Object.entries({ title, link, guid, pubDate, description: text })
      .filter(([, value]) => value)
      .map(([name, value]) => `<${name}>${escape(value)}</${name}>`);
    return `<item>${elements.join('')}</item>`;
  };
  return `<rss version="2.0"><channel><title>${feedTitle}</title>\n${items.map(renderItem).join('\n')}</channel></rss>`;
}

/** A publisher's site on loopback. Each `stub*` method returns the URL of its `path`. */
export async function startFeedServer() {
  const handlers = new Map();
  const requests = [];
  const server = createServer((request, response) => {
    requests.push({ path: request.url, headers: request.headers });
    if (handlers.has(request.url)) handlers.get(request.url)(request, response);
    else response.writeHead(404).end();
  }).listen(0, LOOPBACK_HOST);
  await once(server, 'listening');
  const baseUrl = `http://${LOOPBACK_HOST}:${server.address().port}`;

  function stubRoute(path, handleRequest) {
    handlers.set(path, handleRequest);
    return baseUrl + path;
  }

  return {
    baseUrl,
    requests,
    stubRoute,
    stubPage: (path, html) =>
      stubRoute(path, (request, response) =>
        response.writeHead(200, { 'content-type': 'text/html' }).end(html),
      ),
    stubFeed(path, items, { delayMs = 0, title } = {}) {
      const body = renderFeed(items, title);
      const etag = `"${createHash('sha256').update(body).digest('hex')}"`;
      return stubRoute(path, (request, response) => {
        const status = request.headers['if-none-match'] === etag ? 304 : 200;
        setTimeout(() => response.writeHead(status, { etag }).end(body), delayMs);
      });
    },
    close() {
      server.closeAllConnections();
      server.close();
    },
  };
}
