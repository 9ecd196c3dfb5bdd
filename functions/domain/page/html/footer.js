import { html } from 'hono/html';
import { getDisclaimer } from '../disclaimer.js';
import { formatWebUrl } from '../webUrl.js';
import { renderParagraphs } from './paragraphs.js';

export function renderFooter({ profile, page, pageUrl, pagePath, strings }) {
  return html`<footer>
    <div class="disclaimer">${renderParagraphs(getDisclaimer({ profile, page }))}</div>
    <p class="printed-url">${formatWebUrl(pageUrl)}</p>
    <p class="footer-links">
      <a href="${pagePath}/privacy">${strings.privacy.title}</a>
      <a href="${pagePath}/report">${strings.report.title}</a>
    </p>
  </footer>`;
}
