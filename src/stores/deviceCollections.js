// Collections that never leave the device.

import { defineCollection } from '../../functions/domain/records/defineCollection.js';
import { field } from '../../functions/domain/records/fields.js';

/** Small values by key, such as onboarding progress. `content` is `{ value }`. */
export const DEVICE_VALUES = defineCollection({
  name: 'device_values',
  syncStrategy: 'none',
  fields: { content: field.map(1) },
});

/** Paid calls whose result has not been used yet. A record's id is its `request_id`. */
export const PAID_REQUESTS = defineCollection({
  name: 'paid_requests',
  syncStrategy: 'none',
  fields: {
    function_name: field.text(64),
    target_key: field.text(256),
    input: field.map(32),
    context: field.map(32),
    status: field.oneOf(['running', 'interrupted', 'failed', 'succeeded']),
    result: field.map(32, null),
    error: field.map(2, null),
  },
});

export function getDeviceValue(workspace, key) {
  return workspace.getStore(DEVICE_VALUES).getRecord(key)?.content.value;
}

export function setDeviceValue(workspace, key, value) {
  workspace.getStore(DEVICE_VALUES).saveRecords([{ id: key, content: { value } }]);
}
