import { after, describe, test } from 'node:test';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { collection as getCollection, deleteDoc, doc, getDoc, getDocs } from 'firebase/firestore';
import { COLLECTIONS } from '../../functions/domain/collections.js';
import { pickOwnerFields } from '../../functions/domain/records/defineCollection.js';
import { createRulesEnvironment, OWNER_ID } from './support.js';

const rules = await createRulesEnvironment();
after(rules.close);

for (const collection of COLLECTIONS) {
  const ownerValues = pickOwnerFields(collection, collection.defaults);

  describe(collection.name, () => {
    test('the owner can read', async () => {
      await assertSucceeds(
        getDocs(getCollection(rules.owner, 'profiles', OWNER_ID, collection.name)),
      );
    });

    // A collection with a writeCondition has its accepted writes tested beside its feature.
    if (!collection.writeCondition) {
      test('the owner can write every owner field', async () => {
        await assertSucceeds(
          rules.writeRecord(collection, await rules.seedRecord(collection), ownerValues),
        );
      });
    }

    for (const caller of ['stranger', 'signedOut']) {
      test(`${caller} cannot read`, async () => {
        const path = rules.getPath(collection, await rules.seedRecord(collection));
        await assertFails(getDoc(doc(rules[caller], path)));
        await assertFails(getDocs(doc(rules[caller], path).parent));
      });

      test(`${caller} cannot write`, async () => {
        const id = await rules.seedRecord(collection);
        await assertFails(rules.writeRecord(collection, 'new', ownerValues, rules[caller]));
        await assertFails(rules.writeRecord(collection, id, ownerValues, rules[caller]));
        await assertFails(deleteDoc(doc(rules[caller], rules.getPath(collection, id))));
      });
    }

    test('the owner cannot write a server field or an undeclared field', async () => {
      const id = await rules.seedRecord(collection);
      for (const name of [...Object.keys(collection.serverFields), 'undeclared']) {
        await assertFails(rules.writeRecord(collection, id, { [name]: 'forged' }));
        await assertFails(
          rules.writeRecord(collection, 'new', { ...ownerValues, [name]: 'forged' }),
        );
      }
    });
  });
}
