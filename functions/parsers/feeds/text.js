import { decodeBuffer } from 'encoding-sniffer';
import { compile } from 'html-to-text';

// Deeper markup is dropped, because the converter recurses.
const MAX_HTML_DEPTH = 200;
const formatAs = (format, selectors) => selectors.map((selector) => ({ selector, format }));

const convertHtml = compile({
  wordwrap: false,
  limits: { maxDepth: MAX_HTML_DEPTH },
  selectors: [
    ...formatAs('inline', ['a']),
    ...formatAs('skip', ['img', 'hr', 'script', 'style', 'iframe', 'noscript']),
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
    ]),
  ],
});

/** Decodes by byte order mark, then the HTTP `charset`, then the document's declaration. */
export function decodeDocument({ bytes, charset }) {
  return decodeBuffer(Buffer.from(bytes), {
    transportLayerEncodingLabel: charset,
    defaultEncoding: 'utf-8',
  });
}

export function collapseWhitespace(text) {
  return text.replace(/\s+/g, ' ').trim().normalize('NFC');
}

/** Returns plain text with one paragraph a line. */
export function convertHtmlToText(html) {
  return convertHtml(html).split('\n').map(collapseWhitespace).filter(Boolean).join('\n');
}
