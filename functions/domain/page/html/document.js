import { html, raw } from 'hono/html';
import { deriveBrandTheme } from '../../brand/deriveBrandTheme.js';
import { getBrandFont } from '../../brand/fonts.js';
import { getInitials } from '../../brand/getInitials.js';
import { BASE_STYLES } from '../styles/base.js';
import { FORM_STYLES } from '../styles/forms.js';
import { buildThemeStyles } from '../styles/theme.js';

function buildIconUrl(siteName, theme) {
  const initials = getInitials(siteName).replace(/[^\p{L}\p{N}]/gu, '');
  const svg =
    '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 32 32">' +
    `<rect width="32" height="32" rx="7" fill="${theme.primary}"/>` +
    '<text x="16" y="22" text-anchor="middle" font-family="sans-serif" font-size="16" ' +
    `font-weight="700" fill="${theme.onPrimary}">${initials}</text></svg>`;
  return `data:image/svg+xml,${encodeURIComponent(svg)}`;
}

function renderFontPreload(fontUrl) {
  if (!fontUrl?.endsWith('.woff2')) return null;
  return html`<link rel="preload" href="${fontUrl}" as="font" type="font/woff2" crossorigin />`;
}

/**
 * Returns a whole HTML document. It has exactly one style element and no style attribute, so one
 * hash in the Content-Security-Policy covers all of its CSS.
 */
export function renderDocument({ locale, title, siteName, brandKit, fontUrl, styles, head, body }) {
  const theme = deriveBrandTheme(brandKit?.colors);
  const themeStyles = buildThemeStyles({ theme, font: getBrandFont(brandKit?.font), fontUrl });
  const styleSheet = [themeStyles, BASE_STYLES, FORM_STYLES, ...styles].join('');
  const document = html`<!doctype html>
    <html lang="${locale}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        <meta name="theme-color" content="${theme.primary}" />
        <link rel="icon" href="${buildIconUrl(siteName, theme)}" />
        ${renderFontPreload(fontUrl)} ${head} ${raw(`<style>${styleSheet}</style>`)}
      </head>
      <body>
        ${body}
      </body>
    </html>`;
  return document.toString();
}
