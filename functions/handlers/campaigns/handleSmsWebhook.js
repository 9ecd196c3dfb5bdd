import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { isBareStopKeyword, parseSmsKeyword } from '../../domain/campaigns/parseSmsKeyword.js';
import { getCampaignLocale, getSupporterStrings } from '../../domain/campaigns/supporterStrings.js';
import { MAX_MESSAGE_LENGTH } from '../../domain/inbox/collections.js';
import { isBlank, truncateText } from '../../domain/text.js';
import { computeKeyedHash, isSameSecret } from '../../server/keyedHash.js';
import { readProfile } from '../../server/records.js';
import { buildAddressQuery } from '../contacts/contactQueries.js';
import { clearOptOut, storeOptOut } from '../contacts/suppressions.js';
import { receiveMessage } from '../inbox/receiveMessage.js';
import { extractPhoneDigits, listRoutes } from './smsRoutes.js';

const replySchema = z.object({
  from: z.string().min(1).max(32),
  to: z.string().min(1).max(32),
  text: z.string().transform((text) => truncateText(text, MAX_MESSAGE_LENGTH)),
  /** The gateway's message id, which makes a retried request idempotent. */
  id: z.string().min(1).max(128).default(randomUUID),
});

async function forwardToInbox(context, route, { id, phone, text }) {
  const profileId = route.profile_id;
  const { docs } = await buildAddressQuery(context, { profileId, channel: 'sms', address: phone })
    .limit(1)
    .get();
  await receiveMessage(context, {
    profileId,
    messageId: computeKeyedHash(context.config, 'sms_reply', id).slice(0, 32),
    scope: route.scope,
    source: 'sms',
    name: docs[0]?.get('name') ?? '',
    email: docs[0]?.get('email') ?? null,
    phone,
    text,
  });
}

async function sendHelp(context, route, { phone, senderNumber }) {
  const profile = await readProfile(context.firestore, route.profile_id);
  if (profile === null || context.smsGateway === null) return;
  const { smsHelp, smsOptOut } = getSupporterStrings(getCampaignLocale(profile));
  const text = `${smsHelp(profile.display_name, context.config.operatorEmail)}\n${smsOptOut}`;
  const { outcome, reason } = await context.smsGateway.sendSms({
    from: senderNumber,
    to: phone,
    text,
  });
  if (outcome !== 'sent') context.logger.warn('HELP reply failed', { outcome, reason });
}

async function processReply(context, reply) {
  const routes = await listRoutes(context, reply);
  if (routes.length === 0) return;
  const updateAccounts = (updateOptOut) =>
    Promise.all(
      routes.map((route) =>
        updateOptOut(context, {
          profileId: route.profile_id,
          channel: 'sms',
          address: reply.phone,
          source: 'sms_reply',
        }),
      ),
    );
  const keyword = parseSmsKeyword(reply.text);
  if (keyword === 'stop') {
    await updateAccounts(storeOptOut);
    if (!isBareStopKeyword(reply.text)) await forwardToInbox(context, routes[0], reply);
  } else if (keyword === 'help') {
    await sendHelp(context, routes[0], reply);
  } else {
    // A "Yes" from someone who never opted out answers a question.
    const isResubscription =
      keyword === 'start' && (await updateAccounts(clearOptOut)).includes(true);
    if (!isResubscription && !isBlank(reply.text)) await forwardToInbox(context, routes[0], reply);
  }
}

/** Kannel texts the response body to the supporter, so every response is empty. */
export async function handleSmsWebhook(context, request, response) {
  const sendStatus = (status) => response.status(status).type('text/plain').end();
  const expectedSecret = context.settings.SMS_WEBHOOK_SECRET;
  const { secret, ...parameters } = request.query;
  if (!expectedSecret || typeof secret !== 'string' || !isSameSecret(secret, expectedSecret))
    return sendStatus(403);
  const { data: reply } = replySchema.safeParse(parameters);
  if (!reply) return sendStatus(400);
  await processReply(context, {
    id: reply.id,
    text: reply.text,
    phone: `+${extractPhoneDigits(reply.from)}`,
    senderNumber: reply.to,
  });
  return sendStatus(200);
}
