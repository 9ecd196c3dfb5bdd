import { html } from 'hono/html';
import { deriveBrandTheme } from '../brand/deriveBrandTheme.js';
import { getBrandFont } from '../brand/fonts.js';
import { fillFirstName, getFirstName } from './personalize.js';
import { getSupporterStrings } from './supporterStrings.js';

const URL_PATTERN = /(https?:\/\/[^\s<>"]*[^\s<>".,;:!?)'’”])/;

function renderLine(line) {
  // split() puts the captured URLs at the odd indexes.
  return line
    .split(URL_PATTERN)
    .map((part, index) =>
      index % 2 === 1 ? html`<a href="${part}" style="color:inherit">${part}</a>` : part,
    );
}

function renderParagraph(paragraph) {
  const lines = paragraph
    .split(/\r?\n/)
    .map((line, index) => [index > 0 ? html`<br />` : '', renderLine(line)]);
  return html`<p dir="auto" style="margin:0 0 1em">${lines}</p>`;
}

const renderParagraphs = (text) => text.split(/(?:\r?\n){2,}/).map(renderParagraph);

// Mail clients drop style sheets and web fonts, so every style is inline.
function buildStyles(message) {
  const theme = deriveBrandTheme(message.colors);
  const font = getBrandFont(message.font);
  return {
    page: `margin:0;padding:16px 12px;background:${theme.tint}`,
    table: `max-width:600px;table-layout:fixed;overflow-wrap:break-word;font-family:${font.fallbackStack};background:${theme.background}`,
    header: `padding:24px;font:800 24px/1.2 ${font.cssStack};color:${theme.onPrimary};background:${theme.primary};border-bottom:5px solid ${theme.accent}`,
    body: `padding:24px 24px 8px;font-size:17px;line-height:1.55;color:${theme.text}`,
    footer: `padding:20px 24px;font-size:13px;line-height:1.5;color:${theme.mutedText};border-top:1px solid ${theme.border}`,
  };
}

/** A British imprint already holds the postal address. */
function buildFooterText({ disclaimer, postal_address: postalAddress }) {
  return disclaimer.includes(postalAddress) ? disclaimer : `${disclaimer}\n${postalAddress}`;
}

/** Returns `renderEmail({ name, unsubscribeUrl })`, which gives `{ subject, text, html }`. */
export function createEmailRenderer(message) {
  const styles = buildStyles(message);
  const footerText = buildFooterText(message);
  const unsubscribeLabel = getSupporterStrings(message.locale).unsubscribe.action;
  const footerHtml = renderParagraphs(footerText);

  return function renderEmail({ name, unsubscribeUrl }) {
    const firstName = getFirstName(name) ?? message.name_fallback;
    const subject = fillFirstName(message.subject, firstName);
    const body = fillFirstName(message.body, firstName);
    const document = html`<!doctype html>
      <html lang="${message.locale}">
        <head>
          <meta charset="utf-8" />
          <meta name="viewport" content="width=device-width,initial-scale=1" />
          <title>${subject}</title>
        </head>
        <body style="${styles.page}">
          <table
            role="presentation"
            align="center"
            width="100%"
            cellspacing="0"
            style="${styles.table}"
          >
            <tr>
              <td style="${styles.header}">${message.sender_name}</td>
            </tr>
            <tr>
              <td style="${styles.body}">${renderParagraphs(body)}</td>
            </tr>
            <tr>
              <td style="${styles.footer}">
                ${footerHtml}
                <a href="${unsubscribeUrl}" style="color:inherit">${unsubscribeLabel}</a>
              </td>
            </tr>
          </table>
        </body>
      </html>`;
    return {
      subject,
      text: `${body}\n\n-- \n${footerText}\n${unsubscribeLabel}: ${unsubscribeUrl}\n`,
      html: String(document),
    };
  };
}
