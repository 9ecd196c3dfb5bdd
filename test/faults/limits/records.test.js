// Limits that the device enforces. Each figure is written out, so a changed constant fails here.

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { range } from 'es-toolkit/math';
import { ASSETS } from '../../../functions/domain/brand/collections.js';
import { CONTACT_LISTS, CONTACTS } from '../../../functions/domain/contacts/collections.js';
import { DRAFTS } from '../../../functions/domain/drafts/collections.js';
import { PUBLIC_PAGE } from '../../../functions/domain/page/collections.js';
import { STYLE_SAMPLES } from '../../../functions/domain/voice/collections.js';
import { compressImage } from '../../../src/stores/assets/compressImage.js';
import { createContactActions } from '../../../src/stores/contacts/createContactActions.js';
import { addStyleSamples } from '../../../src/stores/voice/addStyleSamples.js';
import { assertUserMessage, setUpDevice } from '../support.js';
import { buildIds, buildLimitPattern } from './support.js';

function definePageLimit(fieldName, limit) {
  return {
    unit: fieldName,
    limit,
    collection: PUBLIC_PAGE,
    growTo: ({ store }, size) =>
      store.saveRecords([{ id: 'main', [fieldName]: buildIds(size).map((id) => ({ id })) }]),
    measureSize: ([page]) => page[fieldName].length,
  };
}

/** `growTo(device, size)` does what the app does to reach `size`; `measureSize` reads it back. */
const LIMITS = [
  {
    unit: 'contacts in a profile',
    limit: 50_000,
    collection: CONTACTS,
    growTo({ store, workspace }, size) {
      const pulledIds = buildIds(size - 1 - store.getRecords().length);
      store.receiveRecords(pulledIds.map((id) => ({ id })));
      createContactActions(workspace).saveContact(undefined, { name: 'Kim Park' });
    },
    measureSize: (contacts) => contacts.length,
  },
  {
    unit: 'contacts in a list',
    limit: 25_000,
    collection: CONTACT_LISTS,
    growTo({ store, workspace }, size) {
      store.saveRecords([{ id: 'list-1' }]);
      createContactActions(workspace).addToList('list-1', buildIds(size));
    },
    measureSize: ([list]) => list.contact_ids.length,
  },
  {
    unit: 'characters in a draft',
    limit: 50_000,
    collection: DRAFTS,
    growTo: ({ store }, size) => store.saveRecords([{ id: 'draft', body: '語'.repeat(size) }]),
    measureSize: ([draft]) => draft.body.length,
  },
  {
    unit: 'style samples',
    limit: 500,
    collection: STYLE_SAMPLES,
    growTo: ({ workspace }, size) =>
      addStyleSamples(
        workspace,
        range(size).map((index) => `We knocked on ${index} doors today.`),
      ),
    measureSize: (samples) => samples.length,
  },
  definePageLimit('positions', 100),
  definePageLimit('actions', 500),
  {
    unit: 'kilobytes in an image',
    limit: 700,
    collection: ASSETS,
    async growTo({ store }, size) {
      const base64 = Buffer.alloc(size * 1000 - 1).toString('base64');
      const photos = { encodeImage: async () => ({ base64, width: 1, height: 1 }) };
      store.createRecord(await compressImage(photos, { mimeType: 'image/png', maxSide: 2048 }));
    },
    measureSize: (assets) => Math.ceil(Buffer.byteLength(assets.at(-1).data, 'base64') / 1000),
  },
];

for (const { unit, limit, collection, growTo, measureSize } of LIMITS) {
  test(`${limit} ${unit} are saved`, async (testContext) => {
    const { device } = await setUpDevice(testContext, collection);
    // An image's bytes leave its record once it is pushed.
    device.workspace.setOnline(false);
    await growTo(device, limit);
    await device.workspace.persistChanges();
    await device.restart();
    assert.equal(measureSize(device.store.getRecords()), limit);
  });

  test(`${limit + 1} ${unit} are refused by a message that names the limit`, async (testContext) => {
    const { device } = await setUpDevice(testContext, collection);
    device.workspace.setOnline(false);
    await growTo(device, limit);
    await assertUserMessage(() => growTo(device, limit + 1), buildLimitPattern(limit));
    assert.equal(measureSize(device.store.getRecords()), limit);
  });
}
