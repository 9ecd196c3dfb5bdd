import { after, test } from 'node:test';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { doc, getDoc } from 'firebase/firestore';
import { ARTICLES, NEWS_SOURCES } from '../../functions/domain/news/collections.js';
import { createRulesEnvironment, OWNER_ID } from './support.js';

const rules = await createRulesEnvironment();
after(rules.close);

test('lets only the owner write an article’s reading state', async () => {
  const id = await rules.seedRecord(ARTICLES);
  const readingState = { opened_at: '2027-03-01T08:00:00.000Z', is_mention_dismissed: true };
  await assertFails(rules.writeRecord(ARTICLES, id, readingState, rules.stranger));
  await assertSucceeds(rules.writeRecord(ARTICLES, id, readingState));
});

for (const collection of [ARTICLES, NEWS_SOURCES]) {
  test(`denies the owner a tombstone in ${collection.name}`, async () => {
    await assertFails(rules.writeTombstone(collection, await rules.seedRecord(collection)));
  });
}

for (const name of ['feed_cache', 'feed_items', 'news_schedules']) {
  test(`denies reading ${name}`, async () => {
    await assertFails(getDoc(doc(rules.owner, name, OWNER_ID)));
  });
}
