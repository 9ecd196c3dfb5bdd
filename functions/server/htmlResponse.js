import { createHash } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import { renderNoticePage } from '../domain/page/html/noticePage.js';

function buildContentSecurityPolicy(document) {
  const styleStart = document.indexOf('<style>') + '<style>'.length;
  const styleSheet = document.slice(styleStart, document.indexOf('</style>', styleStart));
  return [
    "default-src 'none'",
    `style-src 'sha256-${createHash('sha256').update(styleSheet).digest('base64')}'`,
    "img-src 'self' data:",
    "font-src 'self'",
    "form-action 'self'",
    "base-uri 'none'",
    "frame-ancestors 'none'",
  ].join('; ');
}

/** Sends the result of renderDocument. No cache may keep it, so unpublishing is immediate. */
export function sendHtmlDocument(request, response, document, status = 200) {
  response.status(status).set({
    'Content-Type': 'text/html; charset=utf-8',
    'Content-Security-Policy': buildContentSecurityPolicy(document),
    'Cache-Control': 'no-store',
    'Referrer-Policy': 'strict-origin',
    'X-Content-Type-Options': 'nosniff',
    Vary: 'Accept-Encoding',
  });
  // Cloud Functions does not compress responses.
  if (!request.acceptsEncodings('gzip')) return response.end(document);
  return response.set('Content-Encoding', 'gzip').end(gzipSync(document));
}

/** Sends a small branded page. `notice` is the argument of renderNoticePage. */
export function sendNoticePage(request, response, { status, ...notice }) {
  sendHtmlDocument(request, response, renderNoticePage(notice), status);
}
