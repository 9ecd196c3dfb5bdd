import { EVENTS } from '../../domain/calendar/collections.js';
import { createLazyHandler } from '../../server/createLazyHandler.js';
import { defineHttpFunction } from '../../server/triggers.js';
import { BURSTS_COLLECTION, sendDueDigests } from './bursts.js';
import { CLAIMS_COLLECTION } from './claimEvent.js';
import { sendEventReminders } from './sendEventReminders.js';
import { sendHealthTips } from './sendHealthTips.js';

export const functions = {
  emailSettings: defineHttpFunction({
    handler: createLazyHandler(() => import('./serveEmailSettings.js'), 'serveEmailSettings'),
  }),
};
export const scheduledJobs = [sendDueDigests, sendEventReminders, sendHealthTips];
export const profileOwnedCollections = [BURSTS_COLLECTION];
export const expiringCollections = [CLAIMS_COLLECTION];

export const fieldOverrides = [
  {
    collectionGroup: EVENTS.name,
    fieldPath: 'starts_at',
    indexes: ['COLLECTION', 'COLLECTION_GROUP'].map((queryScope) => ({
      order: 'ASCENDING',
      queryScope,
    })),
  },
];
