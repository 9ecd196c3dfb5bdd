import { getProfileReference } from '../../functions/server/records.js';

/**
 * Logs each push and records it in Firestore, since the emulator runs several processes. It then
 * hands the push on, so the development app shows it.
 */
export function createPushChannelStandIn({ firestore, settings, productionAdapters }) {
  async function sendPush(profileId, type, payload) {
    if (settings.FUNCTIONS_EMULATOR) console.log(`Push (${type}): ${payload.title}`);
    await getProfileReference(firestore, profileId)
      .collection('recorded_pushes')
      .add({ type, payload });
    await productionAdapters.pushChannel.send(profileId, type, payload);
  }
  return { pushChannel: { send: sendPush } };
}
