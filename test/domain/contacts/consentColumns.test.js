import assert from 'node:assert/strict';
import { test } from 'node:test';
import Papa from 'papaparse';
import { SEND_CHANNELS } from '../../../functions/domain/contacts/channels.js';
import { isCoveredByStatement } from '../../../functions/domain/contacts/columnRoles.js';
import { parseContactFile } from '../../../functions/parsers/parseContactFile.js';

/** Parses a file of one person, with one column for each `[header, cell]` entry of `answers`. */
async function parseAnswers(answers) {
  const text = Papa.unparse([{ Email: 'ann@example.org', Phone: '2025550110', ...answers }]);
  const file = { bytes: Buffer.from(text), fileName: 'list', defaultCountry: 'US' };
  const { contacts, columns } = await parseContactFile(file);
  return { contact: contacts[0], columns };
}

for (const [answers, expectedChannels] of [
  [{ 'Can we text you?': 'No thanks' }, ['email']],
  [{ 'Can we text you?': 'Yes, please' }, ['email', 'sms']],
  [{ 'Can we text you?': '' }, ['email']],
  [{ 'Can we text you? (Yes/No)': 'No' }, ['email']],
  [{ 'Can we text you? Reply STOP to opt out': 'No' }, ['email']],
  [{ 'Can we email or text you?': 'No' }, []],
  [{ 'May we contact you?': 'No' }, []],
  [{ 'Email marketing consent': 'No' }, ['sms']],
  [{ 'GDPR consent': 'I agree' }, ['email', 'sms']],
  [{ 'GDPR consent': 'I do not agree' }, []],
  [{ 'GDPR consent': 'No', 'Can we text you?': 'Yes' }, ['sms']],
  [{ 'GDPR consent': 'Yes', 'Can we text you?': '' }, ['email']],
  [{ 'Email consent': 'No', 'Receive receipts by email': 'Yes' }, ['sms']],
  [{ 'Email consent date': '2026-03-01' }, ['email', 'sms']],
  [{ 'Consent text': 'We will keep you posted' }, ['email', 'sms']],
]) {
  test(`stated consent covers [${expectedChannels}] for ${JSON.stringify(answers)}`, async () => {
    const { contact, columns } = await parseAnswers(answers);
    const channels = SEND_CHANNELS.filter((channel) =>
      isCoveredByStatement(contact, columns, channel),
    );
    assert.deepEqual(channels, expectedChannels);
  });
}

for (const [answers, expectedChannels] of [
  [{ 'Can we text you? Reply STOP to opt out': 'Yes' }, []],
  [{ 'I agree to receive emails. I can unsubscribe at any time.': 'Yes' }, []],
  [{ 'Keep me posted (unsubscribe anytime)': 'Yes' }, []],
  [{ 'Email opt-in': 'No, thank you' }, ['email']],
  [{ 'Do not send me texts': 'Yes' }, ['sms']],
  [{ 'Please don’t email me': 'x' }, ['email']],
  [{ 'Do not email or text': 'Yes' }, ['email', 'sms']],
  [{ 'Do not publish my email': 'Yes' }, []],
]) {
  test(`${JSON.stringify(answers)} opts out of [${expectedChannels}]`, async () => {
    const { contact } = await parseAnswers(answers);
    const channels = SEND_CHANNELS.filter((channel) => contact[`unsubscribed_${channel}`]);
    assert.deepEqual(channels, expectedChannels);
  });
}
