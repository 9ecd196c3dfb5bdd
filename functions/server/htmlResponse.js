import { createHash } from 'node:crypto';
import { gunzipSync, gzipSync } from 'node:zlib';
import { renderNoticePage } from '../domain/page/html/noticePage.js';

function computeStyleHash(document) {
  const styleStart = document.indexOf('<style>') + '<style>'.length;
  const styleSheet = document.slice(styleStart, document.indexOf('</style>', styleStart));
  return createHash('sha256').update(styleSheet).digest('base64');
}

function buildContentSecurityPolicy(styleHash) {
  return [
    "default-src 'none'",
    `style-src 'sha256-${styleHash}'`,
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
  return { style_hash: computeStyleHash(document), gzip_bytes: gzipSync(document) };
}

/** No cache may keep the response, so unpublishing takes effect at the next request. */
export function sendEncodedDocument(request, response, encodedDocument, status = 200) {
  const { style_hash: styleHash, gzip_bytes: gzipBytes } = encodedDocument;
  response.status(status).set({
    'Content-Type': 'text/html; charset=utf-8',
    'Content-Security-Policy': buildContentSecurityPolicy(styleHash),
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
