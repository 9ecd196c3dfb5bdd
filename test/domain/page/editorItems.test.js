import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PUBLIC_PAGE } from '../../../functions/domain/page/collections.js';
import { restoreConflictText } from '../../../functions/domain/page/editor/conflicts.js';
import { resolveContactType } from '../../../functions/domain/page/editor/contactType.js';
import {
  buildActionFromPost,
  MAX_ITEM_TITLE_LENGTH,
  moveItem,
  upsertItem,
} from '../../../functions/domain/page/editor/items.js';

const listIds = (items) => items.map(({ id }) => id);
const march = { id: 'march', date: '2027-03-01' };
const february = { id: 'february', date: '2027-02-01' };
const january = { id: 'january', date: '2027-01-01' };

test('moveItem moves an item to the target index', () => {
  assert.deepEqual(moveItem(['a', 'b', 'c'], 0, 2), ['b', 'c', 'a']);
});

test('a new action is inserted by its date', () => {
  const actions = upsertItem('actions', [march, january], february);
  assert.deepEqual(listIds(actions), ['march', 'february', 'january']);
});

test('changing a date keeps sorted actions sorted', () => {
  const actions = upsertItem('actions', [march, january], { ...january, date: '2027-04-01' });
  assert.deepEqual(listIds(actions), ['january', 'march']);
});

test('changing a date keeps a manual order', () => {
  const actions = upsertItem('actions', [january, march], { ...march, date: '2027-04-01' });
  assert.deepEqual(listIds(actions), ['january', 'march']);
});

const buildAction = (body) =>
  buildActionFromPost({ body, published_at: '2027-03-10T03:00:00.000Z' }, 'America/Los_Angeles');

test('an action takes the first sentence of a post and its local date', () => {
  assert.deepEqual(buildAction('Met Dr. Lee about the bus. It stays for two years.'), {
    title: 'Met Dr. Lee about the bus',
    text: 'It stays for two years.',
    date: '2027-03-09',
  });
});

test('a post with an overlong first sentence keeps its whole text', () => {
  const body = 'word '.repeat(60).trim();
  const action = buildAction(body);
  assert.ok(action.title.length <= MAX_ITEM_TITLE_LENGTH);
  assert.equal(action.text, body);
});

const CONTACT_CASES = [
  ['instagram.com/dana', '', 'instagram'],
  ['(202) 555-0142', '', 'phone'],
  ['www.example.org', '', 'website'],
  ['@dana', '', ''],
  ['@dana', 'tiktok', 'tiktok'],
  ['dana@example.org', 'phone', 'email'],
];
for (const [input, previousType, expected] of CONTACT_CASES) {
  test(`"${input}" with previousType "${previousType}" has type "${expected}"`, () => {
    assert.equal(resolveContactType(input, { previousType, country: 'US' }), expected);
  });
}

test('restoring conflict text recreates its deleted item', () => {
  const conflict = { id: 'c', field: 'positions', item_id: 'p', item_field: 'text', text: 'Lost' };
  assert.deepEqual(
    restoreConflictText({ ...PUBLIC_PAGE.defaults, conflicts: [conflict] }, conflict),
    {
      conflicts: [],
      positions: [{ id: 'p', title: '', text: 'Lost' }],
    },
  );
});
