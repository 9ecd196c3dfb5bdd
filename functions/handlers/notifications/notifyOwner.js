import { getPreference, NOTIFICATION_PREFS } from '../../domain/notifications/collections.js';
import { DAY_MS } from '../../domain/time.js';
import { computeKeyedHash } from '../../server/keyedHash.js';
import { getProfileReference, readRecord } from '../../server/records.js';
import { createOptOutToken } from './optOutToken.js';

const CLAIM_LIFETIME_MS = 90 * DAY_MS;

/** Resolves to false when the event has notified already or the account is gone. */
function claimEvent({ firestore, clock }, profileId, notificationId) {
  const profileReference = getProfileReference(firestore, profileId);
  const claimReference = profileReference.collection('notification_claims').doc(notificationId);
  return firestore.runTransaction(async (transaction) => {
    const [profile, claim] = await transaction.getAll(profileReference, claimReference);
    if (!profile.exists || claim.exists) return false;
    transaction.create(claimReference, {
      expires_at: new Date(clock.now().getTime() + CLAIM_LIFETIME_MS),
    });
    return true;
  });
}

async function sendEmail({ auth, config, mailer }, { profileId, type, title, body }) {
  const { email } = await auth.getUser(profileId);
  const optOutUrl = `${config.publicBaseUrl}/emailSettings/${createOptOutToken(config, profileId, type)}`;
  await mailer.sendMail({
    to: email,
    subject: title,
    text: `${body}\n\nOpen Rostrum to see more.\n\nTurn off emails like this one: ${optOutUrl}`,
    headers: {
      'List-Unsubscribe': `<${optOutUrl}>`,
      'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
    },
  });
}

/**
 * The one way to notify an owner: at most once per `eventKey`, on the channels that their
 * preferences allow at this moment. A failed channel is logged, and fails neither the other channel
 * nor the caller's work.
 *
 * @param link `{ name, params }` from src/data/links.js, opened by a tap.
 * @param channels Limits the channels, for events that the device announces by itself.
 */
export async function notifyOwner(context, notification) {
  const {
    profileId,
    type,
    eventKey,
    title,
    body,
    link,
    channels = ['push', 'email'],
  } = notification;
  const id = computeKeyedHash(context.config, 'notification', type, eventKey).slice(0, 32);
  if (!(await claimEvent(context, profileId, id))) return;

  const preference = getPreference(
    type,
    await readRecord(context.firestore, profileId, NOTIFICATION_PREFS, type),
  );
  const senders = {
    push: () =>
      context.pushChannel.send(profileId, type, {
        id,
        title,
        body,
        link: { name: link.name, params: link.params ?? {} },
      }),
    email: () => sendEmail(context, notification),
  };
  const sendOnChannel = (channel) =>
    senders[channel]().catch((error) =>
      context.logger.error('Notification failed', { type, channel, code: error.code }),
    );
  await Promise.all(channels.filter((channel) => preference[channel]).map(sendOnChannel));
}
