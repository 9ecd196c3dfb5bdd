import { deferDuringBurst } from './bursts.js';
import { claimEvent } from './claimEvent.js';
import { sendNotification } from './sendNotification.js';

/**
 * The one way to notify an owner: at most once per `eventKey`.
 *
 * @param notification `{ profileId, type, eventKey, title, body, link, channels? }`. `link`, a
 *   `{ name, params }` from src/data/links.js, is opened by a tap. `channels` limits the channels,
 *   for events that the device announces by itself.
 */
export async function notifyOwner(context, notification) {
  const id = await claimEvent(context, notification);
  if (id === null || (await deferDuringBurst(context, notification))) return;
  await sendNotification(context, { ...notification, id });
}
