import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CHANNEL_FIELDS, SEND_CHANNELS } from '../../../functions/domain/contacts/channels.js';
import { parseContactFile } from '../../../functions/parsers/parseContactFile.js';

async function listOptedOutChannels(header, cell) {
  const { contacts } = await parseContactFile({
    bytes: Buffer.from(`Email,Phone,${header}\nann@example.org,202-555-0110,${cell}`),
    fileName: 'contacts.csv',
    defaultCountry: 'US',
  });
  return SEND_CHANNELS.filter((channel) => contacts[0][CHANNEL_FIELDS[channel].optOut]);
}

for (const [header, cell, expectedChannels] of [
  ['SMSOptInStatus', 'Opt-Out', ['sms']],
  ['SMSOptInStatus', 'Opt-In', []],
  ['SMSOptOut', 'TRUE', ['sms']],
  ['EmailSubscriptionStatus', 'Unsubscribed', ['email']],
  ['Email Opt-In Status', 'Opted out', ['email']],
  ['Accepts Email Marketing', 'no', ['email']],
  ['Accepts SMS Marketing', 'no', ['sms']],
  ['Status', 'Do not email', ['email']],
  ['Status', 'Do not knock', []],
  ['Status', 'Do not call', []],
]) {
  test(`"${cell}" under "${header}" opts out of ${expectedChannels[0] ?? 'nothing'}`, async () =>
    assert.deepEqual(await listOptedOutChannels(header, cell), expectedChannels));
}
