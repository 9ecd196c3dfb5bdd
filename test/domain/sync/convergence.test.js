import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sortBy } from 'es-toolkit/array';
import * as fc from 'fast-check';
import { CONTACT_LISTS } from '../../../functions/domain/contacts/collections.js';
import { DRAFTS } from '../../../functions/domain/drafts/collections.js';
import { PUBLIC_PAGE } from '../../../functions/domain/page/collections.js';
import {
  applyDefaults,
  pickOwnerFields,
  SINGLETON_ID,
} from '../../../functions/domain/records/defineCollection.js';
import { createMemoryServer } from '../../fakes/createMemoryServer.js';
import { createSimulatedDevice, syncDevices } from './createSimulatedDevice.js';

const PROPERTY_OPTIONS = { seed: 20270107, numRuns: Number(process.env.PROPERTY_RUN_COUNT ?? 200) };
const OPERATION_TYPES = [
  'edit',
  'edit',
  'edit',
  'create',
  'delete',
  'undo',
  'push',
  'push',
  'pull',
  'save',
  'restart',
  'toggleNetwork',
];

const DRAFT_SUBJECT = { collection: DRAFTS, fieldName: 'body' };
const PAGE_SUBJECT = { collection: PUBLIC_PAGE, fieldName: 'bio', fixedId: SINGLETON_ID };
const LIST_SUBJECT = { collection: CONTACT_LISTS, fieldName: 'contact_ids' };

const operationsArbitrary = fc.array(
  fc.record({
    type: fc.constantFrom(...OPERATION_TYPES),
    deviceIndex: fc.nat(1),
    recordIndex: fc.nat(2),
    isAcknowledgementLost: fc.boolean(),
    duringPush: fc.shuffledSubarray(['edit', 'pull', 'delete']),
  }),
  { maxLength: 60, size: 'max' },
);

/** Every edit adds a unique token. Returns the tokens that were saved and not deleted by a user. */
async function runScenario({ collection, fieldName, fixedId }, deviceIds, operations) {
  const server = createMemoryServer();
  const devices = await Promise.all(
    deviceIds.map((deviceId) => createSimulatedDevice({ server, collection, deviceId })),
  );
  const expectedTokens = new Set();
  const listTokens = (value) => JSON.stringify(value).match(/<\d+>/g) ?? [];
  const selectRecord = ({ store }, { recordIndex }) =>
    store.getRecords().at(recordIndex % store.getRecords().length);
  let tokenCount = 0;

  function addToken({ store }, record = { ...collection.defaults, id: fixedId }) {
    const token = `<${(tokenCount += 1)}>`;
    store.saveRecords([{ id: record.id, [fieldName]: record[fieldName].concat(token) }]);
    expectedTokens.add(token);
  }

  const actions = {
    edit: (device, operation) => addToken(device, selectRecord(device, operation)),
    create: (device) => fixedId ?? addToken(device),
    delete(device, operation) {
      if (fixedId) return;
      device.deletedRecords = device.store.deleteRecords([selectRecord(device, operation)?.id]);
      listTokens(device.deletedRecords).forEach((token) => expectedTokens.delete(token));
    },
    undo: (device) => device.store.restoreRecords(device.deletedRecords?.splice(0) ?? []),
    pull: (device) => device.pull(),
    push: (device, operation) =>
      device.push({
        ...operation,
        beforeAcknowledgement: () =>
          operation.duringPush.forEach((type) => actions[type](device, operation)),
      }),
    save: (device) => device.workspace.persistChanges(),
    async restart(device) {
      const savedTokens = listTokens([...device.storage.values.values()]);
      const unpushedTokens = listTokens(device.store.outbox.getEntries());
      unpushedTokens
        .filter((token) => !savedTokens.includes(token))
        .forEach((token) => expectedTokens.delete(token));
      await device.restart();
    },
    toggleNetwork: ({ workspace }) => workspace.setOnline(!workspace.status.getState().isOnline),
  };

  try {
    for (const operation of operations) {
      await actions[operation.type](devices[operation.deviceIndex % devices.length], operation);
    }
    await syncDevices(devices);
    const listContents = (records) =>
      sortBy(records, ['id']).map((record) => ({
        id: record.id,
        ...pickOwnerFields(collection, applyDefaults(collection, record)),
      }));
    const serverRecords = listContents(server.listRecords(collection));
    const storedTokens = listTokens(serverRecords.map(({ title, ...record }) => record));
    return {
      serverRecords,
      deviceRecords: devices.map(({ store }) => listContents(store.getRecords())),
      lostTokens: [...expectedTokens].filter((token) => !storedTokens.includes(token)),
    };
  } finally {
    await Promise.all(devices.map((device) => device.close()));
  }
}

function checkProperty(subject, deviceIds, assertOutcome) {
  const property = fc.asyncProperty(operationsArbitrary, async (operations) => {
    assertOutcome(await runScenario(subject, deviceIds, operations));
  });
  return fc.assert(property, PROPERTY_OPTIONS);
}

for (const subject of [DRAFT_SUBJECT, PAGE_SUBJECT, LIST_SUBJECT]) {
  test(`two devices converge on ${subject.collection.name}`, () =>
    checkProperty(subject, ['a', 'b'], ({ serverRecords, deviceRecords }) =>
      assert.deepEqual(deviceRecords, [serverRecords, serverRecords]),
    ));
}

for (const subject of [DRAFT_SUBJECT, PAGE_SUBJECT]) {
  test(`two devices lose no saved text of ${subject.collection.name}`, () =>
    checkProperty(subject, ['a', 'b'], ({ lostTokens }) => assert.deepEqual(lostTokens, [])));
}

test('one device never makes a "(copy)"', () =>
  checkProperty(DRAFT_SUBJECT, ['a'], ({ serverRecords }) =>
    assert.deepEqual(
      serverRecords.filter(({ title }) => title !== ''),
      [],
    ),
  ));

test('one device never records a page conflict', () =>
  checkProperty(PAGE_SUBJECT, ['a'], ({ serverRecords }) =>
    assert.deepEqual(
      serverRecords.flatMap(({ conflicts }) => conflicts),
      [],
    ),
  ));
