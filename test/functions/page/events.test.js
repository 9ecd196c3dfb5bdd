import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { EVENTS } from '../../../functions/domain/calendar/collections.js';
import {
  computeReviewHash,
  selectPublicEvents,
} from '../../../functions/domain/page/publication.js';
import {
  createPageServer,
  createPublishedPage,
  fetchStatus,
  fetchText,
} from '../../support/createPageServer.js';
import { buildPublicEvent } from '../../support/pageFixtures.js';

const now = new Date('2027-05-01T15:00:00Z');
const EVENT = buildPublicEvent(now);
const server = await createPageServer();
beforeEach(() => server.context.clock.setTime(now));
after(() => server.close());

async function publishEvent(owner, event, reviewedEvent = event) {
  await server.writeRecords(owner, EVENTS, [event]);
  const events = selectPublicEvents({ profile: owner.profile, events: [reviewedEvent], now });
  return owner.callFunction('publishPageEvents', {
    event_ids: [event.id],
    reviewed_at: now.toISOString(),
    review_hash: computeReviewHash(events),
  });
}

test('publishing one event leaves other edits private', async () => {
  const owner = await createPublishedPage(server);
  await owner.editPage({ bio: 'Unpublished bio' });
  await server.writeRecords(owner, EVENTS, [{ ...EVENT, id: 'other', title: 'Unpublished rally' }]);
  await publishEvent(owner, EVENT);
  const document = await fetchText(owner.url);
  assert.match(document, /Town hall on night buses/);
  assert.doesNotMatch(document, /Unpublished/);
});

test('publishing an event that became private removes it', async () => {
  const owner = await createPublishedPage(server, { events: [EVENT] });
  await publishEvent(owner, { ...EVENT, is_public: false });
  assert.doesNotMatch(await fetchText(owner.url), /Town hall/);
});

test('publishing an event replaces the live version instead of adding one', async () => {
  const owner = await createPublishedPage(server);
  const { version_id } = await publishEvent(owner, EVENT);
  const { versions } = await owner.callFunction('listPageVersions');
  assert.deepEqual(
    versions.map(({ id }) => id),
    [version_id],
  );
});

test('rejects an event that changed after the review', async () => {
  const owner = await createPublishedPage(server);
  await assert.rejects(publishEvent(owner, { ...EVENT, location: 'My home' }, EVENT), {
    code: 'page_changed',
  });
});

test('rejects an event for an unpublished page', async () => {
  const owner = await createPublishedPage(server);
  await owner.callFunction('unpublishPage');
  await assert.rejects(publishEvent(owner, EVENT), { code: 'page_not_published' });
});

test('serves a public event as an iCalendar file', async () => {
  const { url } = await createPublishedPage(server, { events: [EVENT] });
  const response = await fetch(`${url}/events/${EVENT.id}.ics`);
  assert.match(response.headers.get('content-type'), /^text\/calendar/);
  assert.match(await response.text(), /DTSTART:20270502T150000Z/);
});

test('does not serve a private event', async () => {
  const { url } = await createPublishedPage(server, { events: [{ ...EVENT, is_public: false }] });
  assert.equal(await fetchStatus(`${url}/events/${EVENT.id}.ics`), 404);
});

test('an event leaves the page when it ends', async () => {
  const { url } = await createPublishedPage(server, { events: [EVENT] });
  server.context.clock.setTime(EVENT.starts_at);
  assert.match(await fetchText(url), /Town hall/);
  server.context.clock.setTime(EVENT.ends_at);
  assert.doesNotMatch(await fetchText(url), /Town hall/);
});

test('lists a public event that has no end time', async () => {
  const { url } = await createPublishedPage(server, { events: [{ ...EVENT, ends_at: null }] });
  assert.match(await fetchText(url), /Town hall/);
});
