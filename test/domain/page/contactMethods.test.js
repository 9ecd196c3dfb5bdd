import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseContactMethod } from '../../../functions/domain/page/contactMethods.js';

const ACCEPTED = [
  ['@dana', 'instagram', 'https://instagram.com/dana'],
  ['dana.reyes', 'instagram', 'https://instagram.com/dana.reyes'],
  ['instagram.com/dana', undefined, 'https://instagram.com/dana'],
  ['https://www.instagram.com/dana/?igsh=1', undefined, 'https://instagram.com/dana'],
  ['twitter.com/dana', undefined, 'https://x.com/dana'],
  ['facebook.com/profile.php?id=4', 'facebook', 'https://facebook.com/profile.php?id=4'],
  ['@dana', 'bluesky', 'https://bsky.app/profile/dana.bsky.social'],
  ['(202) 555-0142', undefined, 'tel:+12025550142'],
  ['\u202a+1 202 555 0142\u202c', 'phone', 'tel:+12025550142'],
  ['202-555-0142 ext. 7', 'phone', 'tel:+12025550142;ext=7'],
  ['wa.me/12025550142', undefined, 'https://wa.me/12025550142'],
  ['chat.whatsapp.com/Ab12', undefined, 'https://chat.whatsapp.com/Ab12'],
  ['whatsapp.com/channel/Ab12', 'whatsapp', 'https://whatsapp.com/channel/Ab12'],
  ['@dana.bsky.social', undefined, 'https://bsky.app/profile/dana.bsky.social'],
  ['fb.me/dana', 'facebook', 'https://fb.me/dana'],
  ['youtu.be/Ab12', 'youtube', 'https://youtu.be/Ab12'],
  ['@dana', 'Twitter', 'https://x.com/dana'],
  ['Www.Example.org', undefined, 'https://www.example.org'],
  [' Dana@Example.org ', undefined, 'mailto:dana@example.org'],
  ['a?bcc=b@example.org', 'email', 'mailto:a%3Fbcc%3Db@example.org'],
];
const REJECTED = [
  ['@dana', undefined],
  ['javascript:alert(1)', 'website'],
  ['https://example.org@example.com', 'website'],
  ['instagram.com.example.org/dana', 'instagram'],
  ['whatsapp.com.example.org/Ab12', 'whatsapp'],
  ['555', 'phone'],
];

for (const [input, type, expectedUrl] of ACCEPTED) {
  test(`links ${input} to ${expectedUrl}`, () => {
    assert.equal(parseContactMethod(input, { type, country: 'US' }).url, expectedUrl);
  });
}

for (const [input, type] of REJECTED) {
  test(`rejects ${input} as type ${type}`, () => {
    assert.equal(parseContactMethod(input, { type, country: 'US' }), null);
  });
}

test('a stored value parses to the same contact method', () => {
  for (const [input, type] of ACCEPTED) {
    const method = parseContactMethod(input, { type, country: 'US' });
    assert.deepEqual(
      parseContactMethod(method.value, { type: method.type, country: 'US' }),
      method,
    );
  }
});
