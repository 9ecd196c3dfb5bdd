import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import {
  createPageServer,
  createPublishedPage,
  fetchStatus,
  fetchText,
} from '../../support/createPageServer.js';

const PRIMARY_DATE = '2027-04-30';
const AFTER_ELECTION_DAY = '2027-05-05T07:00:00Z';
const server = await createPageServer();
beforeEach(() => server.context.clock.setTime('2027-05-01T15:00:00Z'));
after(() => server.close());

function publishCampaignPage() {
  return createPublishedPage(server, {
    profile: { election_date: '2027-05-04', time_zone: 'America/Los_Angeles' },
    page: { donation_url: 'example.org/give' },
    assets: [{ id: 'card', data: 'AAAA' }],
    shareImageId: 'card',
  });
}

const setElectionDate = (owner, date) =>
  owner.callFunction('updateRole', { role: 'candidate', election_date: date });

test('the page stops asking for votes and money at local midnight after election day', async () => {
  const { url } = await publishCampaignPage();
  server.context.clock.setTime('2027-05-05T06:59:00Z');
  assert.match(await fetchText(url), /Vote Tuesday, May 4/);
  server.context.clock.setTime(AFTER_ELECTION_DAY);
  assert.doesNotMatch(await fetchText(url), /Vote |Join the campaign|example\.org\/give/);
});

test('a lost primary stops the requests without another publication', async () => {
  const owner = await publishCampaignPage();
  await setElectionDate(owner, PRIMARY_DATE);
  assert.doesNotMatch(await fetchText(owner.url), /Vote |Join the campaign|example\.org\/give/);
});

test('a loss stops the requests of a page that was published without an election date', async () => {
  const owner = await createPublishedPage(server, { profile: { election_date: null } });
  await setElectionDate(owner, PRIMARY_DATE);
  assert.doesNotMatch(await fetchText(owner.url), /Join the campaign/);
});

test('a lost primary leaves other edits private', async () => {
  const owner = await publishCampaignPage();
  await owner.editPage({ bio: 'Unpublished bio' });
  await setElectionDate(owner, PRIMARY_DATE);
  assert.doesNotMatch(await fetchText(owner.url), /Unpublished bio/);
});

test('a changed election date that is still ahead waits for a publication', async () => {
  const owner = await publishCampaignPage();
  await setElectionDate(owner, '2027-05-03');
  assert.match(await fetchText(owner.url), /Vote Tuesday, May 4/);
});

test('after election day, the page does not name the link image with campaign wording', async () => {
  const { url } = await publishCampaignPage();
  server.context.clock.setTime(AFTER_ELECTION_DAY);
  assert.doesNotMatch(await fetchText(url), /images\/share/);
});

test('after election day, the link image with campaign wording is not found', async () => {
  const { url } = await publishCampaignPage();
  server.context.clock.setTime(AFTER_ELECTION_DAY);
  assert.equal(await fetchStatus(`${url}/images/share/card`), 404);
});
