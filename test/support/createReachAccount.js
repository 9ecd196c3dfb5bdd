import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { pick } from 'es-toolkit/object';
import { CAMPAIGNS, SENDER_SETTINGS } from '../../functions/domain/campaigns/collections.js';
import { CONTACT_LISTS, CONTACTS } from '../../functions/domain/contacts/collections.js';
import { SINGLETON_ID } from '../../functions/domain/records/defineCollection.js';
import { getCampaignReferences } from '../../functions/handlers/campaigns/references.js';
import {
  getCollectionReference,
  queryRecords,
  readRecord,
} from '../../functions/server/records.js';

const CAMPAIGN_ID = 'campaign-1';
const LIST_ID = 'list-1';

/** Creates an account whose `contacts` form one list, with one draft campaign to that list. */
export async function createReachAccount(
  server,
  { contacts = [], campaign, ...accountOptions } = {},
) {
  const { firestore } = server.context;
  const account = await server.createAccount(accountOptions);
  const references = getCampaignReferences(server.context, {
    profile_id: account.uid,
    campaign_id: CAMPAIGN_ID,
  });
  const writeRecords = (collection, records) => server.writeRecords(account, collection, records);
  const callFunction = (name, input) =>
    server.call(name, { campaign_id: CAMPAIGN_ID, ...input }, account);
  const readCampaign = () => readRecord(firestore, account.uid, CAMPAIGNS, CAMPAIGN_ID);
  await Promise.all([
    writeRecords(CONTACTS, contacts),
    writeRecords(CONTACT_LISTS, [
      { id: LIST_ID, name: 'Volunteers', contact_ids: contacts.map(({ id }) => id) },
    ]),
    writeRecords(SENDER_SETTINGS, [
      {
        id: SINGLETON_ID,
        campaign_postal_address: 'PO Box 312',
        official_postal_address: 'City Hall',
      },
    ]),
    writeRecords(CAMPAIGNS, [
      {
        id: CAMPAIGN_ID,
        list_id: LIST_ID,
        subject: 'Night bus',
        body: 'Hi {first_name}, see you Thursday.',
        ...campaign,
      },
    ]),
  ]);

  return {
    ...account,
    references,
    writeRecords,
    callFunction,
    listRecords: (collection) =>
      queryRecords(collection, getCollectionReference(firestore, account.uid, collection)),
    readCampaign,
    assertCampaign: async (expected) =>
      assert.deepEqual(pick(await readCampaign(), Object.keys(expected)), expected),
    /** Reviews and confirms the campaign, as the app does. It runs no task. */
    confirmSend: async (input) =>
      callFunction('sendCampaign', { ...(await callFunction('reviewCampaign')), ...input }),
    /** Imports CSV `text` into the list, with email consent stated. */
    importCsv: (text, input) =>
      callFunction('importContacts', {
        file_name: 'contacts.csv',
        data: Buffer.from(text).toString('base64'),
        import_id: randomUUID(),
        scope: 'campaign',
        consent_channels: ['email'],
        consent_wording: 'Sign-up sheet',
        list: { id: LIST_ID, name: 'Volunteers' },
        ...input,
      }),
  };
}
