import { html } from 'hono/html';
import { NOTICE_STYLES } from '../styles/notice.js';
import { renderDocument } from './document.js';
import { renderForm } from './form.js';
import { renderParagraphs } from './paragraphs.js';

const SERVICE_NAME = 'Rostrum';
const SERVICE_BRAND_KIT = { colors: ['#0A6660', '#F5C477'] };

/**
 * Renders a small page: a title, paragraphs, and an optional form, link and disclaimer.
 *
 * @param notice.text A string or a list of strings.
 * @param notice.form The argument of renderForm.
 * @param notice.link `{ href, label }`. `href` must not come from a user.
 */
export function renderNoticePage(notice) {
  const { title, text = [], form, link, disclaimer, locale = 'en-US', fontUrl } = notice;
  const siteName = notice.siteName || SERVICE_NAME;
  return renderDocument({
    locale,
    siteName,
    fontUrl,
    title: `${title} · ${siteName}`,
    brandKit: notice.brandKit ?? SERVICE_BRAND_KIT,
    styles: [NOTICE_STYLES],
    head: html`<meta name="robots" content="noindex" />`,
    body: html`<header>${siteName}</header>
      <main>
        <h1>${title}</h1>
        ${[text].flat().map(renderParagraphs)} ${form && renderForm(form)}
        ${link && html`<a class="exit-link" href="${link.href}">${link.label}</a>`}
      </main>
      ${disclaimer && html`<footer>${renderParagraphs(disclaimer)}</footer>`}`,
  });
}
