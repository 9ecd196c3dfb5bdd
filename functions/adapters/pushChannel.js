// The server's half of PushChannel. There is no push vendor: `send` stores a notification, which
// the app pulls and shows. The device's half, `register`, is in src/services/device/notifications.js.

import { NOTIFICATIONS } from '../domain/notifications/collections.js';
import { buildCreateData, getCollectionReference } from '../server/records.js';

export function createPushChannel({ firestore, clock }) {
  return {
    async send(profileId, type, { id, ...content }) {
      const data = buildCreateData(
        NOTIFICATIONS,
        { id, profileId, now: clock.now() },
        { type, ...content },
      );
      await getCollectionReference(firestore, profileId, NOTIFICATIONS).doc(id).set(data);
    },
  };
}
