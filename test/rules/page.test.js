import { after, test } from 'node:test';
import { assertFails } from '@firebase/rules-unit-testing';
import { doc, getDoc, setDoc } from 'firebase/firestore';
import { PENDING_SIGN_UPS } from '../../functions/handlers/page/pendingSignUps.js';
import { PAGE_VERSIONS } from '../../functions/handlers/page/versions.js';
import { createRulesEnvironment, OWNER_ID } from './support.js';

const rules = await createRulesEnvironment();
after(() => rules.close());

test('the owner cannot write a published version', async () => {
  const reference = doc(rules.owner, `profiles/${OWNER_ID}/${PAGE_VERSIONS}/first`);
  await assertFails(setDoc(reference, { snapshot_json: '{}' }));
});

test('the owner cannot read an unconfirmed sign-up', async () => {
  const path = `${PENDING_SIGN_UPS}/first`;
  await rules.seedDocument(path, { profile_id: OWNER_ID });
  await assertFails(getDoc(doc(rules.owner, path)));
});
