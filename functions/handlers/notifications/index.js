import { EVENTS } from '../../domain/calendar/collections.js';
import { defineHttpFunction } from '../../server/triggers.js';
import { sendEventReminders } from './sendEventReminders.js';
import { sendHealthTips } from './sendHealthTips.js';
import { serveEmailSettings } from './serveEmailSettings.js';

export const functions = { emailSettings: defineHttpFunction({ handler: serveEmailSettings }) };
export const scheduledJobs = [sendEventReminders, sendHealthTips];
export const expiringCollections = ['notification_claims'];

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
