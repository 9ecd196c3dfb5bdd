// A feature's module exports `functions` and, where it has them: `scheduledJobs`, each
// `(context) => Promise`; `indexes` and `fieldOverrides` for firestore.indexes.json; and
// `expiringCollections`, whose documents Firestore deletes after their `expires_at`.

import { defineHttpFunction, defineScheduledFunction } from '../server/triggers.js';
import * as account from './account/index.js';
import * as assets from './assets/index.js';
import * as assistant from './assistant/index.js';
import * as auth from './auth/index.js';
import * as campaigns from './campaigns/index.js';
import * as clock from './clock/index.js';
import * as contacts from './contacts/index.js';
import * as inbox from './inbox/index.js';
import * as news from './news/index.js';
import * as notifications from './notifications/index.js';
import * as page from './page/index.js';
import * as profile from './profile/index.js';
import * as roles from './roles/index.js';

export const SERVER_FEATURES = [
  account,
  assets,
  assistant,
  auth,
  campaigns,
  clock,
  contacts,
  inbox,
  news,
  notifications,
  page,
  profile,
  roles,
];

export const FUNCTION_DEFINITIONS = Object.assign(
  {},
  ...SERVER_FEATURES.map(({ functions }) => functions),
  {
    /** The app's connectivity probe. */
    ping: defineHttpFunction({
      handler: (context, request, response) => response.status(204).end(),
    }),
    runDueJobs: defineScheduledFunction({
      jobs: SERVER_FEATURES.flatMap(({ scheduledJobs = [] }) => scheduledJobs),
      timeoutSeconds: 300,
      memory: '512MiB',
    }),
  },
);
