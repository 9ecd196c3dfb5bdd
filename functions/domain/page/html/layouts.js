import { html } from 'hono/html';
import { BANNER_STYLES } from '../styles/banner.js';
import { BANNER_HEADER_STYLES } from '../styles/bannerHeader.js';
import { CIVIC_STYLES } from '../styles/civic.js';
import { EDITORIAL_STYLES } from '../styles/editorial.js';
import { renderFooter } from './footer.js';
import {
  renderCallsToAction,
  renderHeadline,
  renderIdentity,
  renderLogo,
  renderMainFormLink,
  renderNavigation,
  renderPhoto,
  renderVoteRequest,
  renderWordmark,
} from './header.js';
import { listContentSections, renderFormSections, renderSection } from './sections.js';

function renderMain(view, sections) {
  return html`<main>${sections.map(renderSection)}${renderFormSections(view)}</main>`;
}

function renderBannerBody(view) {
  const sections = listContentSections(view);
  return html`<header>
      <div class="top-bar">
        ${renderLogo(view) ?? renderWordmark(view)} ${renderNavigation(view, sections)}
        ${renderMainFormLink(view)}
      </div>
      <div class="hero">
        ${renderPhoto(view)}
        <div class="hero-text">
          ${renderVoteRequest(view)} ${renderIdentity(view)} ${renderHeadline(view)}
          ${renderCallsToAction(view)}
        </div>
      </div>
    </header>
    ${renderMain(view, sections)} ${renderFooter(view)}`;
}

function renderCivicBody(view) {
  const sections = listContentSections(view);
  return html`<header>
      ${renderLogo(view)}
      <div class="hero">${renderPhoto(view)}${renderIdentity(view)}</div>
      ${renderHeadline(view)} ${renderVoteRequest(view)} ${renderCallsToAction(view)}
      ${renderNavigation(view, sections)}
    </header>
    ${renderMain(view, sections)} ${renderFooter(view)}`;
}

function renderEditorialHero(view) {
  const photo = renderPhoto(view);
  const parts = [renderVoteRequest(view), renderHeadline(view), renderCallsToAction(view)];
  const text = parts.some(Boolean) && html`<div class="hero-text">${parts}</div>`;
  return (photo || text) && html`<div class="hero">${photo}${text}</div>`;
}

function renderEditorialBody(view) {
  const sections = listContentSections(view);
  return html`<header>
      <div class="masthead">${renderLogo(view)}${renderIdentity(view)}</div>
      ${renderNavigation(view, sections)} ${renderEditorialHero(view)}
    </header>
    ${renderMain(view, sections)} ${renderFooter(view)}`;
}

const LAYOUTS = new Map([
  ['banner', { styles: BANNER_HEADER_STYLES + BANNER_STYLES, renderBody: renderBannerBody }],
  ['civic', { styles: CIVIC_STYLES, renderBody: renderCivicBody }],
  ['editorial', { styles: EDITORIAL_STYLES, renderBody: renderEditorialBody }],
]);

export function getLayout(layoutName) {
  return LAYOUTS.get(layoutName) ?? LAYOUTS.get('banner');
}
