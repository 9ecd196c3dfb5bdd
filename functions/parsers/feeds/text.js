import { decodeBuffer } from 'encoding-sniffer';
import { compile } from 'html-to-text';

// Deeper markup is dropped, because the converter recurses.
const MAX_HTML_DEPTH = 200;
const MAX_XML_DECLARATION_BYTES = 100;
const ASCII_SPACE = 0x20;
const HTML_TAG = /<\/[a-z][a-z\d]*>|<(?:br\s*\/?>|img\s|a\s+href=)|^<(?:p|div)[\s>]/i;
// Some publishers escape a CDATA section's delimiters, which then reach the text.
const CDATA_DELIMITERS = /^\s*<!\[CDATA\[|\]\]>\s*$/g;
const CHARACTER_REFERENCE = /&#?\w+;/;
const formatAs = (format, selectors) => selectors.map((selector) => ({ selector, format }));

const convertHtml = compile({
  wordwrap: false,
  limits: { maxDepth: MAX_HTML_DEPTH },
  selectors: [
    ...formatAs('inline', ['a']),
    ...formatAs('skip', [
      'img',
      'hr',
      'script',
      'style',
      'iframe',
      'noscript',
      'svg',
      'video',
      'audio',
      'button',
      'select',
      'template',
    ]),
    ...formatAs('block', [
      'h1',
      'h2',
      'h3',
      'h4',
      'h5',
      'h6',
      'blockquote',
      'ul',
      'ol',
      'li',
      'td',
      'th',
      'dt',
      'dd',
      'figure',
      'figcaption',
    ]),
  ],
});

/** Decodes by byte order mark, then the HTTP `charset`, then the document's declaration. */
export function decodeDocument({ bytes, charset }, snifferOptions) {
  return decodeBuffer(Buffer.from(bytes), {
    transportLayerEncodingLabel: charset,
    defaultEncoding: 'utf-8',
    ...snifferOptions,
  });
}

/**
 * The sniffer follows HTML's rules: it reads an XML declaration only at offset 0, and prefers a
 * `<meta charset>`, which in a feed belongs to an item's content.
 */
export function decodeXmlDocument({ bytes, charset }) {
  const buffer = Buffer.from(bytes);
  const startIndex = Math.max(
    0,
    buffer.findIndex((byte) => byte === 0 || byte > ASCII_SPACE),
  );
  return decodeDocument(
    { bytes: buffer.subarray(startIndex), charset },
    { maxBytes: MAX_XML_DECLARATION_BYTES },
  );
}

/** Control characters count as whitespace. */
export function collapseWhitespace(text) {
  return text
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .normalize('NFC');
}

export function removeCdataDelimiters(text) {
  return text.replace(CDATA_DELIMITERS, '');
}

/** Returns plain text with one paragraph a line. */
export function convertHtmlToText(html) {
  return convertHtml(html).split('\n').map(collapseWhitespace).filter(Boolean).join('\n');
}

/** Converts text that may or may not be HTML. Without an evident tag, "<" is a literal character. */
export function convertAmbiguousText(text) {
  if (HTML_TAG.test(text)) return convertHtmlToText(text);
  if (!CHARACTER_REFERENCE.test(text)) return text;
  return convertHtmlToText(text.replaceAll('<', '&lt;').replaceAll('\n', '<br>'));
}
