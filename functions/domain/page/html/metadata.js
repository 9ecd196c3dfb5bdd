import { html, raw } from 'hono/html';
import { SHARE_IMAGE_SIZE } from '../pageImages.js';
import { listContactMethods } from './contacts.js';

function buildPerson(view) {
  const { name, profile, mode, pageUrl, summary, absoluteImageUrls } = view;
  const methods = listContactMethods(view).filter(({ url }) => url !== null);
  const findValue = (type) => methods.find((method) => method.type === type)?.value;
  const profileUrls = methods.map(({ url }) => url).filter((url) => url.startsWith('http'));
  return {
    '@context': 'https://schema.org',
    '@type': 'Person',
    name,
    url: pageUrl,
    description: summary.description,
    email: findValue('email'),
    telephone: findValue('phone'),
    // A candidate does not hold the office, so it is not their job title.
    ...(mode.holdsOffice && { jobTitle: profile.office }),
    ...(absoluteImageUrls.photo && { image: absoluteImageUrls.photo }),
    ...(profile.region && { workLocation: { '@type': 'Place', name: profile.region } }),
    ...(profileUrls.length > 0 && { sameAs: profileUrls }),
  };
}

function renderStructuredData(view) {
  // Without "<", no value can close the script element or open a comment in it.
  const json = JSON.stringify(buildPerson(view)).replaceAll('<', '\\u003c');
  return raw(`<script type="application/ld+json">${json}</script>`);
}

function listOpenGraphProperties({ name, pageUrl, strings, summary, absoluteImageUrls }) {
  const { share, photo } = absoluteImageUrls;
  const imageUrl = share || photo;
  return Object.entries({
    type: 'profile',
    site_name: name,
    title: summary.title,
    description: summary.description,
    url: pageUrl,
    locale: strings.openGraphLocale,
    ...(imageUrl && { image: imageUrl, 'image:alt': summary.title }),
    ...(share && {
      'image:width': SHARE_IMAGE_SIZE.width,
      'image:height': SHARE_IMAGE_SIZE.height,
    }),
  });
}

export function renderMetadata(view) {
  const cardType = view.absoluteImageUrls.share ? 'summary_large_image' : 'summary';
  const openGraphTags = listOpenGraphProperties(view).map(
    ([property, content]) => html`<meta property="og:${property}" content="${content}" />`,
  );
  return html`<meta name="description" content="${view.summary.description}" />
    <link rel="canonical" href="${view.pageUrl}" />
    <meta name="twitter:card" content="${cardType}" />
    ${openGraphTags} ${renderStructuredData(view)}`;
}
