import { createHash } from 'node:crypto';
import { gunzipSync, gzipSync } from 'node:zlib';
import { renderNoticePage } from '../domain/page/html/noticePage.js';

function buildContentSecurityPolicy(document) {
  const styleStart = document.indexOf('<style>') + '<style>'.length;
  const styleSheet = document.slice(styleStart, document.indexOf('</style>', styleStart));
  return [
    "default-src 'none'",
    `style-src 'sha256-${createHash('sha256').update(styleSheet).digest('base64')}'`,
    "img-src 'self' data:",
    "font-src 'self'",
    // Auditing tools fetch robots.txt in the page's context. No script can run to use this.
    "connect-src 'self'",
    "form-action 'self'",
    "base-uri 'none'",
    "frame-ancestors 'none'",
  ].join('; ');
}

/** Prepares the result of renderDocument for sending. Cloud Functions compresses nothing itself. */
export function encodeHtmlDocument(document) {
  return { policy: buildContentSecurityPolicy(document), gzipBytes: gzipSync(document) };
}

/** No cache may keep the response, so unpublishing takes effect at the next request. */
export function sendEncodedDocument(request, response, { policy, gzipBytes }, status = 200) {
  response.status(status).set({
    'Content-Type': 'text/html; charset=utf-8',
    'Content-Security-Policy': policy,
    'Cache-Control': 'no-store',
    'Referrer-Policy': 'strict-origin',
    'X-Content-Type-Options': 'nosniff',
    Vary: 'Accept-Encoding',
  });
  if (request.acceptsEncodings('gzip')) response.set('Content-Encoding', 'gzip').end(gzipBytes);
  else response.end(gunzipSync(gzipBytes));
}

/** Sends a small branded page. `notice` is the argument of renderNoticePage. */
export function sendNoticePage(request, response, { status, ...notice }) {
  sendEncodedDocument(request, response, encodeHtmlDocument(renderNoticePage(notice)), status);
}
