// Sets an account's limits in the project GOOGLE_CLOUD_PROJECT, with default credentials.

import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { setAccountLimits } from '../../functions/handlers/account/setAccountLimits.js';
import { requireSetting } from '../../functions/server/config.js';

const [email, ...assignments] = process.argv.slice(2);
if (assignments.length === 0)
  throw new Error('Usage: node scripts/operator/setLimits.js <email> <field>=<value>…');

const app = initializeApp({ projectId: requireSetting(process.env, 'GOOGLE_CLOUD_PROJECT') });
const context = {
  auth: getAuth(app),
  firestore: getFirestore(app),
  clock: { now: () => new Date() },
};
const values = Object.fromEntries(assignments.map((assignment) => assignment.split('=')));
console.log(email, await setAccountLimits(context, email, values));
