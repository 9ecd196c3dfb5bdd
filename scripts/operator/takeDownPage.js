// Takes a page down in the project GOOGLE_CLOUD_PROJECT, with default credentials.

import { parseArgs } from 'node:util';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { setPageTakedown } from '../../functions/handlers/page/unpublishPage.js';
import { requireSetting } from '../../functions/server/config.js';

const { values, positionals } = parseArgs({
  options: { lift: { type: 'boolean', default: false } },
  allowPositionals: true,
});
if (positionals.length !== 1) {
  throw new Error('Usage: node scripts/operator/takeDownPage.js <slug> [--lift]');
}

const slug = positionals[0].toLowerCase();
const app = initializeApp({ projectId: requireSetting(process.env, 'GOOGLE_CLOUD_PROJECT') });
const context = { firestore: getFirestore(app), clock: { now: () => new Date() } };
await setPageTakedown(context, { slug, isTakenDown: !values.lift });
console.log(values.lift ? `${slug} can be published again` : `${slug} is taken down`);
