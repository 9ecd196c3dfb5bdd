import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import {
  CONTACT_LISTS,
  CONTACT_SUMMARY,
  CONTACTS,
  SUPPRESSION_REQUESTS,
} from '../../../functions/domain/contacts/collections.js';
import { addConfirmedSupporter } from '../../../functions/handlers/contacts/addConfirmedSupporter.js';
import { storeOptOut } from '../../../functions/handlers/contacts/suppressions.js';
import { getCollectionReference } from '../../../functions/server/records.js';
import { buildContact, buildContacts } from '../../support/buildContacts.js';
import { createReachServer, START_INSTANT } from '../../support/createReachServer.js';

const CONTACT = buildContact(0);
const CSV = `Name,Email,Phone\nAnn Lee,${CONTACT.email},202-555-0100\nBo Chen,bo@example.org,\nNo Address,,`;
const CONSENT_RECORD = { at: START_INSTANT, source: 'page', wording: 'Keep me posted' };

const server = await createReachServer();
after(server.close);

function signUp(account, overrides) {
  const supporter = {
    profileId: account.uid,
    scope: 'campaign',
    name: 'Ann Lee',
    email: CONTACT.email,
  };
  return addConfirmedSupporter(server.context, {
    ...supporter,
    emailConsentRecord: CONSENT_RECORD,
    ...overrides,
  });
}

async function requestSuppression(account, reason) {
  const params = { profileId: account.uid, id: 'request-1' };
  await account.writeRecords(SUPPRESSION_REQUESTS, [
    { id: params.id, reason, channel: 'email', address: CONTACT.email },
  ]);
  const data = await getCollectionReference(
    server.context.firestore,
    account.uid,
    SUPPRESSION_REQUESTS,
  )
    .doc(params.id)
    .get();
  await server.functions.applySuppressionRequest.run({ data, params });
}

/** Deletes every contact, then types CONTACT in again as the list's only member. */
async function recreateContact(account) {
  const tombstones = (await account.listRecords(CONTACTS)).map(({ id }) => ({
    id,
    is_deleted: true,
  }));
  await account.writeRecords(CONTACTS, [...tombstones, { ...CONTACT, id: 'recreated' }]);
  await account.writeRecords(CONTACT_LISTS, [{ id: 'list-1', contact_ids: ['recreated'] }]);
}

test('a preview counts new, merged and rejected rows, and stores nothing', async () => {
  const account = await server.createReachAccount({ contacts: [CONTACT] });
  const preview = await account.callFunction('previewContactImport', {
    file_name: 'a.csv',
    data: btoa(CSV),
  });
  assert.deepEqual([preview.new_count, preview.merged_count, preview.rejected_count], [1, 1, 1]);
  assert.equal((await account.listRecords(CONTACTS)).length, 1);
});

test('importing twice adds nobody', async () => {
  const account = await server.createReachAccount();
  await account.importCsv(CSV);
  assert.equal((await account.importCsv(CSV)).new_count, 0);
  assert.equal((await account.listRecords(CONTACT_LISTS))[0].contact_ids.length, 2);
});

test('a short file merges into a large address book by email and by phone', async () => {
  const account = await server.createReachAccount({ contacts: buildContacts(40) });
  const counts = await account.importCsv(
    'Email,Phone\nperson7@example.org,\n,202-555-0108\nnew@example.org,',
  );
  assert.deepEqual([counts.merged_count, counts.new_count], [2, 1]);
});

test('an import does not overwrite an imported contact whose address was edited', async () => {
  const account = await server.createReachAccount({ contacts: buildContacts(40) });
  await account.importCsv('Email\nold@example.org');
  const imported = (await account.listRecords(CONTACTS)).find(
    ({ email }) => email === 'old@example.org',
  );
  await account.writeRecords(CONTACTS, [{ ...imported, email: 'edited@example.org' }]);
  await account.importCsv('Email\nold@example.org');
  assert.equal((await account.listRecords(CONTACTS)).length, 42);
});

test('a short file finds its opt-out among many suppressions', async () => {
  const account = await server.createReachAccount();
  for (const { email: address } of buildContacts(3)) {
    await storeOptOut(server.context, {
      profileId: account.uid,
      channel: 'email',
      address,
      source: 'link',
    });
  }
  assert.equal((await account.importCsv(`Email\n${CONTACT.email}`)).opted_out_count, 1);
});

test('stated consent skips the rows that a general consent column marks no', async () => {
  const account = await server.createReachAccount();
  const counts = await account.importCsv('Email,GDPR Consent\na@example.org,Y\nb@example.org,N');
  assert.deepEqual([counts.consented_count, counts.no_consent_count], [1, 1]);
});

test('two simultaneous imports create each contact once', async () => {
  const account = await server.createReachAccount();
  await Promise.all([
    account.importCsv(CSV, { list: null }),
    account.importCsv(CSV, { list: null }),
  ]);
  assert.equal((await account.listRecords(CONTACTS)).length, 2);
});

test('an import stores its progress and the consented count', async () => {
  const account = await server.createReachAccount();
  await account.importCsv(CSV, { import_id: 'import-1', consent_channels: ['sms'] });
  const [summary] = await account.listRecords(CONTACT_SUMMARY);
  assert.deepEqual(summary.import_progress, {
    import_id: 'import-1',
    written_count: 2,
    total_count: 2,
  });
  assert.equal(summary.consented_count, 1);
});

test("stated consent covers only the rows that a file's consent column marks yes", async () => {
  const account = await server.createReachAccount();
  await account.importCsv(
    'Email,Email consent\na@example.org,yes\nb@example.org,no\nc@example.org,',
  );
  const consenting = (await account.listRecords(CONTACTS)).filter(
    (contact) => contact.email_consent,
  );
  assert.deepEqual(
    consenting.map(({ email }) => email),
    ['a@example.org'],
  );
});

const SUPPRESSION_ORIGINS = {
  unsubscribed: {
    'an imported opt-out': (account) =>
      account.importCsv(`Email,Unsubscribed\n${CONTACT.email},yes`),
    "the owner's opt-out request": (account) => requestSuppression(account, 'opt_out'),
  },
  other_scope: {
    'a sign-up on the official page': (account) => signUp(account, { scope: 'official' }),
    'an import for the office': (account) => account.importCsv(CSV, { scope: 'official' }),
    'a typed office contact': (account) => requestSuppression(account, 'office_only'),
  },
};
for (const [reason, origins] of Object.entries(SUPPRESSION_ORIGINS)) {
  for (const [origin, addSuppression] of Object.entries(origins)) {
    test(`after ${origin}, a recreated campaign contact is excluded as ${reason}`, async () => {
      const account = await server.createReachAccount({ role: 'both' });
      await addSuppression(account);
      await recreateContact(account);
      assert.equal((await account.callFunction('reviewCampaign')).exclusion_counts[reason], 1);
    });
  }
}

test('importing office contacts for the campaign leaves them out of its audience', async () => {
  const account = await server.createReachAccount({ role: 'both' });
  await account.importCsv(CSV, { scope: 'official' });
  await account.importCsv(CSV, { scope: 'campaign' });
  assert.equal((await account.callFunction('reviewCampaign')).recipient_count, 0);
});

test("an office contact's own sign-up adds them to the campaign's audience", async () => {
  const account = await server.createReachAccount({ role: 'both' });
  await account.importCsv(CSV, { scope: 'official' });
  await signUp(account);
  assert.equal((await account.callFunction('reviewCampaign')).recipient_count, 1);
});

test("a supporter who also signs up with the office stays in the campaign's audience", async () => {
  const account = await server.createReachAccount({ role: 'both', contacts: [CONTACT] });
  await signUp(account, { scope: 'official' });
  assert.equal((await account.callFunction('reviewCampaign')).recipient_count, 1);
});

test('a confirmed sign-up clears the email opt-out but not the STOP of an unverified phone', async () => {
  const account = await server.createReachAccount({ contacts: [CONTACT] });
  await storeOptOut(server.context, {
    profileId: account.uid,
    channel: 'email',
    address: CONTACT.email,
    source: 'link',
  });
  await storeOptOut(server.context, {
    profileId: account.uid,
    channel: 'sms',
    address: CONTACT.phone,
    source: 'sms_reply',
  });
  await signUp(account, { phone: CONTACT.phone, smsConsentRecord: CONSENT_RECORD });
  const [contact] = await account.listRecords(CONTACTS);
  assert.deepEqual([contact.unsubscribed_email, contact.unsubscribed_sms], [false, true]);
});

test('a volunteer joins Supporters and Volunteers', async () => {
  const account = await server.createReachAccount();
  const { contactId } = await signUp(account, { isVolunteer: true });
  const lists = (await account.listRecords(CONTACT_LISTS)).filter((list) =>
    list.contact_ids.includes(contactId),
  );
  assert.deepEqual(
    lists.map(({ name }) => name),
    ['Supporters', 'Volunteers'],
  );
});
