import { getPreference, NOTIFICATION_PREFS } from '../../domain/notifications/collections.js';
import { readRecord } from '../../server/records.js';
import { createOptOutToken } from './optOutToken.js';

async function sendPush({ pushChannel }, { profileId, type, id, title, body, link }) {
  await pushChannel.send(profileId, type, { id, title, body, link: { params: {}, ...link } });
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

const CHANNEL_SENDERS = { push: sendPush, email: sendEmail };

/**
 * Sends on the channels that the owner's preferences allow at this moment. A failed channel is
 * logged, and fails neither the other channel nor the caller's work.
 */
export async function sendNotification(context, notification) {
  const { profileId, type, channels = Object.keys(CHANNEL_SENDERS) } = notification;
  const preference = getPreference(
    type,
    await readRecord(context.firestore, profileId, NOTIFICATION_PREFS, type),
  );
  const sendOnChannel = (channel) =>
    CHANNEL_SENDERS[channel](context, notification).catch((error) =>
      context.logger.error('Notification failed', { type, channel, code: error.code }),
    );
  await Promise.all(channels.filter((channel) => preference[channel]).map(sendOnChannel));
}
