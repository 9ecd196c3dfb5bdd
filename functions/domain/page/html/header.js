// The parts that each layout arranges into its own header.

import { html } from 'hono/html';
import { isBlank } from '../../text.js';
import { describeVisitorForm, listEnabledForms } from '../visitorForms.js';
import { parseWebUrl } from '../webUrl.js';
import { formatUpcomingDate } from './dates.js';

const MIN_NAVIGATION_LINK_COUNT = 3;
const MAX_SHORT_NAME_LENGTH = 22;

function renderLine(className, text) {
  return !isBlank(text) && html`<p class="${className}">${text}</p>`;
}

export function renderPhoto({ imageUrls, strings, name }) {
  if (!imageUrls.photo) return null;
  return html`<img
    class="photo"
    src="${imageUrls.photo}"
    alt="${strings.hero.photo(name)}"
    width="400"
    height="400"
    fetchpriority="high"
  />`;
}

export function renderLogo({ imageUrls, strings, name }) {
  if (!imageUrls.logo) return null;
  return html`<img
    class="logo"
    src="${imageUrls.logo}"
    alt="${strings.hero.logo(name)}"
    width="160"
    height="48"
  />`;
}

export function renderVoteRequest(view) {
  const { mode, profile, strings } = view;
  if (!mode.isAskingForVotes || profile.election_date === null) return null;
  return renderLine('election', strings.hero.vote(formatUpcomingDate(profile.election_date, view)));
}

function describeTenure({ mode, profile, strings }) {
  if (!mode.holdsOffice) return null;
  if (mode.isAskingForVotes) return strings.hero.reelection;
  return profile.term_start_date && strings.hero.inOfficeSince(profile.term_start_date.slice(0, 4));
}

export function renderIdentity(view) {
  const { name, profile, summary } = view;
  const details = [profile.region.trim(), describeTenure(view)].filter(Boolean).join(' · ');
  return html`<div class="identity">
    <h1 class="${name.length > MAX_SHORT_NAME_LENGTH ? 'long' : 'short'}">${name}</h1>
    ${renderLine('office', summary.officeLine)} ${renderLine('region', details)}
  </div>`;
}

export function renderHeadline({ page }) {
  return renderLine('headline', page.headline);
}

export function renderCallsToAction(view) {
  const donationUrl = parseWebUrl(view.page.donation_url);
  const links = [
    ...listEnabledForms(view).map((name) => [`#${name}`, describeVisitorForm(name, view).title]),
    ...(donationUrl ? [[donationUrl, view.strings.hero.donate]] : []),
  ].map(([url, label]) => html`<a class="button" href="${url}">${label}</a>`);
  return links.length > 0 && html`<div class="buttons">${links}</div>`;
}

export function renderWordmark({ name }) {
  return html`<span class="wordmark" aria-hidden="true">${name}</span>`;
}

export function renderMainFormLink(view) {
  const [formName] = listEnabledForms(view);
  if (!formName) return null;
  const { submitLabel } = describeVisitorForm(formName, view);
  return html`<a class="button" href="#${formName}">${submitLabel}</a>`;
}

export function renderNavigation({ strings }, sections) {
  if (sections.length < MIN_NAVIGATION_LINK_COUNT) return null;
  const links = sections.map(({ id, heading }) => html`<a href="#${id}">${heading}</a>`);
  return html`<nav aria-label="${strings.hero.navigation}">${links}</nav>`;
}
