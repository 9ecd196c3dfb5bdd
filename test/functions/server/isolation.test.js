// Each callable is called with another account's ids, and may neither return nor change its data.

import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { buildReviewInput } from '../../../dev/seed/seedPage.js';
import { ASSETS } from '../../../functions/domain/brand/collections.js';
import { EVENTS } from '../../../functions/domain/calendar/collections.js';
import { CAMPAIGNS } from '../../../functions/domain/campaigns/collections.js';
import { AppError } from '../../../functions/domain/errors.js';
import { INBOX_MESSAGES } from '../../../functions/domain/inbox/collections.js';
import { ARTICLES, NEWS_SOURCES } from '../../../functions/domain/news/collections.js';
import { PUBLIC_PAGE } from '../../../functions/domain/page/collections.js';
import { computeReviewHash } from '../../../functions/domain/page/publication.js';
import { DAY_MS } from '../../../functions/domain/time.js';
import { getProfileReference } from '../../../functions/server/records.js';
import { buildSampleProfile } from '../../../src/data/sample/profile.js';
import { buildContact } from '../../support/buildContacts.js';
import { createReachServer } from '../../support/createReachServer.js';
import { dumpFirestore } from '../../support/dumpFirestore.js';
import { buildPublicEvent } from '../../support/pageFixtures.js';
import { listCallableNames } from './support.js';

/** Every private text of the owner holds this word, and no input does. */
const SECRET = 'Zanzibar';
const OWNER_SLUG = 'the-owner';
const OWNER_PHONE = '+13125550142';
const MODEL_INPUT = { request_id: 'request-1', event_id: 'event-1', text: 'Keep the bus.' };
const MODEL_INPUTS = {
  draft: { ...MODEL_INPUT, idea: 'Night bus' },
  rewrite: { ...MODEL_INPUT, rewrite: 'shorter' },
  adapt: { ...MODEL_INPUT, channels: ['sms'] },
};

/** Everything that the server hands to the model or the mailer. */
const outputs = [];
let modelText = `See you in ${SECRET}.`;
const server = await createReachServer({
  adapters: {
    mailer: { sendMail: async (message) => outputs.push(message) },
    languageModel: {
      async generateText(request) {
        outputs.push(request);
        return modelText;
      },
    },
  },
});
const now = server.context.clock.now();
after(server.close);

const extractCode = ({ text }) => /\d{6}/.exec(text)[0];

async function createOwner() {
  const account = await server.createReachAccount({
    profile: { display_name: `Dana ${SECRET}` },
    contacts: [buildContact(1, { id: SECRET, name: SECRET })],
    campaign: { subject: SECRET },
  });
  const { callFunction, writeRecords } = account;
  const campaign = { list_id: 'list-1', subject: SECRET, body: SECRET };
  const received = { source: 'page', name: SECRET, email: 'sam@example.org', text: SECRET };
  await Promise.all([
    writeRecords(ASSETS, [{ id: 'asset-1', data: SECRET }, { id: SECRET }]),
    writeRecords(EVENTS, [buildPublicEvent(now, { id: 'event-1', title: SECRET })]),
    writeRecords(INBOX_MESSAGES, [{ id: 'message-1', received }]),
    writeRecords(NEWS_SOURCES, [{ id: 'source-1', name: SECRET, section: 'custom' }]),
    writeRecords(ARTICLES, [{ id: 'article-1', summary: SECRET, why_relevant: SECRET }]),
    writeRecords(PUBLIC_PAGE, [{ id: 'main', headline: SECRET }]),
    writeRecords(CAMPAIGNS, [
      {
        ...campaign,
        id: 'failed',
        status: 'sent',
        finished_at: now.toISOString(),
        failed_count: 1,
      },
      { ...campaign, id: 'unsent' },
      { ...campaign, id: 'scheduled' },
    ]),
  ]);
  for (const [name, input] of Object.entries(MODEL_INPUTS)) await callFunction(name, input);

  await account.confirmSend();
  await server.runTasks();
  await callFunction('sendCampaign', {
    ...(await callFunction('reviewCampaign', { campaign_id: 'scheduled' })),
    campaign_id: 'scheduled',
    scheduled_at: new Date(now.getTime() + DAY_MS).toISOString(),
  });
  const campaignReview = await callFunction('reviewCampaign', { campaign_id: 'unsent' });

  const pageReview = await buildReviewInput(server.context, account.uid);
  const { version_id } = await callFunction('publishPage', { ...pageReview, slug: OWNER_SLUG });
  await callFunction('requestPhoneCode', { phone: OWNER_PHONE });
  const phoneCode = extractCode(server.smsGateway.messages.at(-1));
  return { ...account, campaignHash: campaignReview.review_hash, versionId: version_id, phoneCode };
}

const owner = await createOwner();
modelText = 'See you on Thursday.';
const CONTACT_FILE = {
  file_name: 'people.csv',
  data: Buffer.from(`Email\n${buildContact(1).email}`).toString('base64'),
};

/** Each callable's input, or `(caller) => input`. The owner's `profile_id` is added to all. */
const INPUTS = {
  ...MODEL_INPUTS,
  addNewsSource: { address: 'riverton.example' },
  changePageSlug: { slug: OWNER_SLUG },
  checkPageSlug: { slug: OWNER_SLUG },
  confirmPhoneCode: { phone: OWNER_PHONE, code: owner.phoneCode },
  createProfile: buildSampleProfile('official', now),
  deleteAccount: {},
  deleteUnusedAssets: {},
  exportAccount: { collection_path: 'campaigns/campaign-1/deliveries' },
  getAccountStatus: {},
  getPageVersion: { version_id: owner.versionId },
  getPublishedPage: { slug: OWNER_SLUG },
  getServerTime: {},
  importContacts: {
    ...CONTACT_FILE,
    import_id: 'import-1',
    scope: 'campaign',
    consent_channels: [],
    consent_wording: '',
    list: { id: 'list-1', name: 'Volunteers' },
  },
  listDeliveries: { campaign_id: 'campaign-1', delivery_status: 'sent' },
  listPageVersions: {},
  previewContactImport: CONTACT_FILE,
  publishPage: async ({ uid }) => ({
    ...(await buildReviewInput(server.context, uid)),
    slug: OWNER_SLUG,
  }),
  async publishPageEvents(caller) {
    const review = await buildReviewInput(server.context, caller.uid);
    await server.call('publishPage', review, caller);
    return { ...review, review_hash: computeReviewHash([]), event_ids: ['event-1'] };
  },
  refreshNews: {},
  removeNewsSource: { source_id: 'source-1' },
  reportOutput: { text: 'Wrong.', reason: 'false' },
  requestCode: { email: owner.email },
  requestPhoneCode: { phone: OWNER_PHONE },
  resendCampaign: { campaign_id: 'failed', run_number: 0, delivery_status: 'failed' },
  reviewCampaign: { campaign_id: 'unsent' },
  sendCampaign: { campaign_id: 'unsent', run_number: 0, review_hash: owner.campaignHash },
  sendInboxReply: { message_id: 'message-1', text: 'Thank you.' },
  sendTestMessage: { campaign_id: 'unsent' },
  stopCampaign: { campaign_id: 'scheduled' },
  summarise: { article_id: 'article-1' },
  unpublishPage: { slug: OWNER_SLUG },
  updateRole: { role: 'official' },
  async verifyCode({ email }) {
    await server.call('requestCode', { email });
    return { email: owner.email, code: extractCode(outputs.at(-1)) };
  },
};

/** Resolves to the documents under the account's profile, and the top-level ones that it owns. */
async function readDocuments({ uid }) {
  const { features, firestore } = server.context;
  const profileReference = getProfileReference(firestore, uid);
  const ownedQueries = features
    .flatMap(({ profileOwnedCollections = [] }) => profileOwnedCollections)
    .map((name) => firestore.collection(name).where('profile_id', '==', uid));
  const readData = async (query) => (await query.get()).docs.map((snapshot) => snapshot.data());
  return Promise.all([
    profileReference.get().then((snapshot) => snapshot.data()),
    dumpFirestore(profileReference),
    ...ownedQueries.map(readData),
  ]);
}

/** Resolves to the response or the refusal. An input that never reaches the handler proves nothing. */
async function callWithOwnerIds(name, caller) {
  const input = typeof INPUTS[name] === 'function' ? await INPUTS[name](caller) : INPUTS[name];
  assert.ok(input, `INPUTS has no entry for ${name}`);
  try {
    return await server.call(name, { ...input, profile_id: owner.uid, uid: owner.uid }, caller);
  } catch (error) {
    if (!(error instanceof AppError) || error.code === 'invalid_input') throw error;
    return { message: error.message, details: error.details };
  }
}

const ownerDocuments = await readDocuments(owner);

for (const name of listCallableNames(server)) {
  test(`${name} neither reveals nor changes another account's data`, async () => {
    const caller = await server.createAccount();
    const sentItems = [outputs, server.smtp.messages, server.smsGateway.messages];
    sentItems.forEach((items) => items.splice(0));

    const response = await callWithOwnerIds(name, caller);

    const revealedText = JSON.stringify([response, sentItems, await readDocuments(caller)]);
    assert.doesNotMatch(revealedText, new RegExp(`${SECRET}|${owner.campaignHash}`));
    assert.deepEqual(await readDocuments(owner), ownerDocuments);
  });
}

test("a code sent to the caller's address does not sign in to another account", async () => {
  const caller = await server.createAccount();
  const { email } = await server.createAccount();
  const { code } = await INPUTS.verifyCode(caller);
  await assert.rejects(server.call('verifyCode', { email, code }), { code: 'code_expired' });
});

test("another account's phone code confirms nothing", async () => {
  const caller = await server.createAccount();
  await assert.rejects(server.call('confirmPhoneCode', INPUTS.confirmPhoneCode, caller), {
    code: 'code_expired',
  });
});

test("another account's image cannot be published", async () => {
  const caller = await server.createAccount();
  const review = await buildReviewInput(server.context, caller.uid);
  await assert.rejects(
    server.call('publishPage', { ...review, share_image_id: 'asset-1' }, caller),
    {
      code: 'page_image_missing',
    },
  );
});
