import { escape } from 'es-toolkit/string';

// Sizes are in points.
const LETTER_SIZE = { width: 612, height: 792 };
const A4_SIZE = { width: 595, height: 842 };
const MARGIN = 64;
const LETTER_COUNTRIES = ['US', 'CA', 'MX', 'PH', 'CL', 'CO', 'CR', 'GT', 'PA', 'PR', 'VE'];

const TAG_NAMES = { title: 'h1', heading: 'h2' };

const STYLESHEET = `
@page { margin: ${MARGIN}pt; }
body { margin: 0; color: #000; font: 12pt/1.5 Georgia, serif; overflow-wrap: break-word; }
body.speech { font-size: 17pt; line-height: 1.7; }
h1 { font: bold 1.7em/1.2 sans-serif; }
h2 { font: bold 1em sans-serif; margin: 1.6em 0 0.3em; break-after: avoid; }
p { margin: 0 0 0.9em; white-space: pre-wrap; }
.speech p { break-inside: avoid; }
.overline { font: bold 10pt sans-serif; letter-spacing: 0.08em; }
.note { font-size: 10pt; text-align: center; }`;

function renderBlock({ type, text }) {
  const tagName = TAG_NAMES[type] ?? 'p';
  return text
    .split(/\n\s*\n/)
    .map((paragraph) => `<${tagName} class="${type}" dir="auto">${escape(paragraph)}</${tagName}>`)
    .join('\n');
}

/** Returns `{ html, width, height, margin }` for the printer, on the country's usual paper. */
export function renderPrintPage({ blocks, kind, title, country }) {
  const html = `<!doctype html>
<html><head><meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escape(title)}</title><style>${STYLESHEET}</style></head>
<body class="${kind}">${blocks.map(renderBlock).join('\n')}</body></html>`;
  return { html, margin: MARGIN, ...(LETTER_COUNTRIES.includes(country) ? LETTER_SIZE : A4_SIZE) };
}

/** Returns a name that every file system accepts. */
export function buildPdfFileName(title) {
  const words = title.match(/[\p{L}\p{M}\p{N}]+/gu) ?? ['document'];
  return `${[...words.join('-')].slice(0, 60).join('')}.pdf`;
}
